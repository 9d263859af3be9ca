import { z } from 'zod';

import type { ReportReason, ReportTargetType } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { formImageSchema } from '@/app/media/formImage';
import { createOptionalTextSchema, createSelectionSchema } from '@/utils/validation';

export type ContentType = Exclude<ReportTargetType, 'other'>;

export const contentNames: Record<ContentType, string> = {
  user: 'profile',
  hire_me_card: 'hire-me card',
  business_page: 'business page',
  news_post: 'post',
  job: 'job',
  group: 'group',
  group_post: 'post',
  group_reply: 'reply',
  message: 'message',
  stream: 'stream',
  call_room: 'call',
  game: 'game',
};

export const reasonOptions: readonly { value: ReportReason; title: string; subtitle?: string }[] = [
  { value: 'scam', title: 'Scam or fake job', subtitle: 'Asks for money or bank details' },
  { value: 'spam', title: 'Spam', subtitle: 'Adverts or repeated posts' },
  { value: 'harassment', title: 'Harassment or hate', subtitle: 'Threats, abuse or bullying' },
  { value: 'inappropriate', title: 'Sexual or violent content' },
  { value: 'dangerous', title: 'Dangerous or illegal', subtitle: 'Such as filming while driving' },
  {
    value: 'impersonation',
    title: 'Fake account',
    subtitle: "Not a driver, or someone else's name",
  },
  { value: 'other', title: 'Something else' },
];

export const reportMessages = {
  already_reported: "You've already reported this. Our team is reviewing it.",
  own_content: "This is yours, so you can't report it.",
  not_found: "This is no longer available, so it can't be reported.",
  rate_limited: "You've sent a lot of reports. Try again in an hour.",
};

/** Details are required when nothing else tells the moderator what is wrong. */
export function createReportSchema(hasTarget: boolean) {
  return z
    .object({
      reason: createSelectionSchema<ReportReason>('Choose a reason.'),
      details: createOptionalTextSchema(textLimits.CreateReportRequest.details),
      screenshot: formImageSchema,
    })
    .refine(({ reason, details }) => details !== undefined || (hasTarget && reason !== 'other'), {
      path: ['details'],
      message: 'Tell us what happened.',
    });
}

export type ReportValues = z.input<ReturnType<typeof createReportSchema>>;
