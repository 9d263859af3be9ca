import { z } from 'zod';

import type { Availability, OwnProfile, VehicleType, WorkEntry } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { createFormImage } from '@/app/media/formImage';
import { driverSchema } from '@/app/onboarding/onboardingForms';
import { getToday } from '@/utils/dates';
import { getGraphemeCount } from '@/utils/text';
import { createSelectionSchema, createTextSchema, type TextLimit } from '@/utils/validation';

export const profileLimits = textLimits.UpdateProfileRequest;
export const workEntryLimits = textLimits.WorkEntryRequest;

const MAX_SKILL_COUNT = 20;
const MAX_LANGUAGE_COUNT = 10;

/** Splits typed text at commas, semicolons and line breaks, and drops the blank parts. */
export function parseTextList(text: string): string[] {
  return text
    .split(/[,;،，、\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
}

function createTextListSchema(maxCount: number, { max }: TextLimit) {
  return z
    .string()
    .transform(parseTextList)
    .refine((values) => values.length <= maxCount, `List at most ${maxCount}.`)
    .refine(
      (values) => values.every((value) => getGraphemeCount(value) <= max),
      `Use at most ${max} characters for each, with commas between them.`,
    );
}

export const profileSchema = driverSchema
  .pick({ displayName: true, photo: true, city: true, yearsExperience: true })
  .extend({
    headline: createTextSchema(profileLimits.headline),
    availability: z.custom<Availability | null>(),
    vehicleTypes: z.array(z.custom<VehicleType>()),
    credentials: z.array(z.string()),
    skills: createTextListSchema(MAX_SKILL_COUNT, profileLimits.skills),
    languages: createTextListSchema(MAX_LANGUAGE_COUNT, profileLimits.languages),
  });

export function createProfileValues(profile: OwnProfile): z.input<typeof profileSchema> {
  return {
    displayName: profile.driver.displayName,
    photo: createFormImage(profile.driver.photoUrl),
    city: profile.city,
    headline: profile.headline,
    yearsExperience: profile.yearsExperience ? String(profile.yearsExperience) : '',
    availability: profile.availability ?? null,
    vehicleTypes: profile.vehicleTypes,
    credentials: profile.credentials.map(({ code }) => code),
    skills: profile.skills.join(', '),
    languages: profile.languages.join(', '),
  };
}

export const workEntryMessages = {
  end_before_start: "The end can't be before the start.",
  date_in_future: "Choose a month that isn't in the future.",
  work_history_full: 'You can list up to 20 jobs. Delete an old one to add this.',
};

export const workEntrySchema = z
  .object({
    role: createTextSchema(workEntryLimits.role, 'Enter your job title.'),
    employerName: createTextSchema(workEntryLimits.employerName, 'Enter who you worked for.'),
    from: createSelectionSchema<string>('Choose when you started.'),
    isCurrent: z.boolean(),
    to: z.string().nullable(),
    description: createTextSchema(workEntryLimits.description),
  })
  .transform(({ isCurrent, to, ...entry }, context) => {
    const addIssue = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (entry.from > getToday()) addIssue('from', workEntryMessages.date_in_future);
    if (isCurrent) return entry;
    if (!to) addIssue('to', 'Choose when you left.');
    else if (to < entry.from) addIssue('to', workEntryMessages.end_before_start);
    else if (to > getToday()) addIssue('to', workEntryMessages.date_in_future);
    return { ...entry, to: to ?? undefined };
  });

export function createWorkEntryValues(entry?: WorkEntry): z.input<typeof workEntrySchema> {
  return {
    role: entry?.role ?? '',
    employerName: entry?.employerName ?? '',
    from: entry?.from ?? null,
    isCurrent: entry !== undefined && !entry.to,
    to: entry?.to ?? null,
    description: entry?.description ?? '',
  };
}
