import { z } from 'zod';

import type { City } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { formImageSchema } from '@/app/media/formImage';
import type { BusinessCategory } from '@/constants/labels';
import { getToday, type CalendarDate } from '@/utils/dates';
import { getDeviceCountry } from '@/utils/locale';
import {
  createOptionalIntegerSchema,
  createSelectionSchema,
  createTextSchema,
} from '@/utils/validation';

const MAX_YEARS_EXPERIENCE = 70;
const EXPIRED_MESSAGE = 'Your licence must still be valid. Choose a date after today.';

const sharedFields = {
  displayName: createTextSchema(textLimits.DriverOnboardingRequest.displayName, 'Enter your name.'),
  country: createSelectionSchema<string>('Choose your country.'),
  city: createSelectionSchema<City>('Choose your city.'),
  hasAcceptedTerms: z.boolean().refine(Boolean, 'Accept the Terms to finish.'),
};

export const driverSchema = z.object({
  ...sharedFields,
  photo: formImageSchema,
  yearsExperience: createOptionalIntegerSchema(0, MAX_YEARS_EXPERIENCE),
  licence: z.object({
    classes: z.array(z.string()).min(1, 'Add at least one licence class.'),
    number: createTextSchema(textLimits.LicenceInput.number, 'Enter your licence number.'),
    expiry: createSelectionSchema<CalendarDate>('Choose the expiry date.').refine(
      (expiry) => expiry > getToday(),
      EXPIRED_MESSAGE,
    ),
    photo: formImageSchema,
  }),
});

export const employerSchema = z.object({
  ...sharedFields,
  companyName: createTextSchema(
    textLimits.EmployerOnboardingRequest.companyName,
    'Enter your company name.',
  ),
  category: createSelectionSchema<BusinessCategory>('Choose what your business does.'),
  logo: formImageSchema,
});

export type DriverValues = z.input<typeof driverSchema>;
export type EmployerValues = z.input<typeof employerSchema>;

function createSharedValues() {
  const country = getDeviceCountry() ?? null;
  return { displayName: '', country, city: null, hasAcceptedTerms: false };
}

export function createDriverValues(): DriverValues {
  const licence = { classes: [], number: '', expiry: null, photo: null };
  return { ...createSharedValues(), photo: null, yearsExperience: '', licence };
}

export function createEmployerValues(): EmployerValues {
  return { ...createSharedValues(), companyName: '', category: null, logo: null };
}

export const onboardingMessages = { date_in_past: EXPIRED_MESSAGE };
