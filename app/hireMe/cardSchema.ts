import { z } from 'zod';

import type { BusinessReference, City } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import type { JobType } from '@/constants/labels';
import type { CalendarDate } from '@/utils/dates';
import { createTextSchema } from '@/utils/validation';

export const headlineLimit = textLimits.CreateHireMeCardRequest.headline;

export const cardSchema = z.object({
  headline: createTextSchema(headlineLimit, "Say what work you're looking for."),
  city: z.custom<City>(),
  jobType: z.custom<JobType>(),
  availableFrom: z.custom<CalendarDate>(),
  hiddenPages: z.array(z.custom<BusinessReference>()),
});

export type CardValues = z.input<typeof cardSchema>;
