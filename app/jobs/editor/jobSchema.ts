import { z } from 'zod';

import type {
  City,
  HomeTime,
  JobRequest,
  JobStatus,
  JobType,
  PayPeriod,
  Shift,
  VehicleType,
} from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { parseAmount } from '@/utils/amountParser';
import type { CalendarDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import {
  createOptionalIntegerSchema,
  createSelectionSchema,
  createTextSchema,
} from '@/utils/validation';

const limits = textLimits.JobRequest;

const roleSchema = z.object({
  pageId: z.string(),
  title: createTextSchema(limits.title, 'Enter a job title.'),
  city: createSelectionSchema<City>('Choose a city.'),
  jobType: z.custom<JobType>(),
  vehicleType: createSelectionSchema<VehicleType>('Choose a vehicle.'),
  closingDate: createSelectionSchema<CalendarDate>('Choose a closing date.'),
  requiredClass: z.string().nullable(),
  requiredCredentials: z.array(z.string()),
  requiredYears: createOptionalIntegerSchema(0, 50),
  homeTime: z.custom<HomeTime | null>(),
  shift: z.custom<Shift | null>(),
  openingCount: createOptionalIntegerSchema(1, 500),
});

const paySchema = z
  .object({
    payMin: z.string(),
    payMax: z.string(),
    currency: z.string(),
    payPeriod: z.custom<PayPeriod>(),
  })
  .transform((pay, context) => {
    const addIssue = (name: string, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    const [payMin, payMax] = (['payMin', 'payMax'] as const).map((name) => {
      if (pay[name].trim() === '') return undefined;
      const { minorUnits, errorMessage } = parseAmount(pay[name], pay.currency);
      if (!minorUnits)
        addIssue(name, errorMessage ?? 'Enter an amount above zero, or leave it empty.');
      return minorUnits;
    });
    if (payMin && payMax && payMax < payMin) {
      addIssue('payMax', `Maximum pay must be at least ${formatMoney(payMin, pay.currency)}.`);
    }
    return { ...pay, payMin, payMax };
  });

const publicationSchema = z
  .object({ status: z.custom<JobStatus>(), description: createTextSchema(limits.description) })
  .refine(({ status, description }) => status === 'draft' || description !== '', {
    path: ['description'],
    message: 'Describe the job before you publish it.',
  });

/** An intersection, so that each part reports its errors while another part is still invalid. */
export const jobSchema = roleSchema.and(paySchema).and(publicationSchema);

export type JobFormValues = z.input<typeof jobSchema>;

export function createJobRequest(values: z.output<typeof jobSchema>): JobRequest {
  const { city, requiredClass, homeTime, shift, ...fields } = values;
  return {
    ...fields,
    cityId: city.id,
    requiredClass: requiredClass ?? undefined,
    homeTime: homeTime ?? undefined,
    shift: shift ?? undefined,
  };
}
