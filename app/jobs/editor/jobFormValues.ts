import type { BusinessSummary, City, Country, JobDetail } from '@/api/generated';
import { addCalendarDays, getToday } from '@/utils/dates';
import { formatAmountInput } from '@/utils/money';

import type { JobFormValues } from './jobSchema';

const DEFAULT_OPEN_DAY_COUNT = 30;

function getDefaultClosingDate() {
  return addCalendarDays(getToday(), DEFAULT_OPEN_DAY_COUNT);
}

export function getLocalCurrency(city: City, countries: Country[]): string {
  return countries.find(({ code }) => code === city.country)?.currency ?? 'USD';
}

export function createBlankValues(page: BusinessSummary, countries: Country[]): JobFormValues {
  return {
    status: 'draft',
    pageId: page.id,
    title: '',
    city: page.city,
    jobType: 'full_time',
    vehicleType: null,
    payMin: '',
    payMax: '',
    currency: getLocalCurrency(page.city, countries),
    payPeriod: 'hour',
    description: '',
    closingDate: getDefaultClosingDate(),
    requiredClass: null,
    requiredCredentials: [],
    requiredYears: '',
    homeTime: null,
    shift: null,
    openingCount: '1',
  };
}

/** `hasNewClosingDate` is for a job that is duplicated or reopened. */
export function createValuesFromJob(job: JobDetail, hasNewClosingDate: boolean): JobFormValues {
  const formatAmount = (amount?: number) => (amount ? formatAmountInput(amount, job.currency) : '');
  return {
    status: job.status,
    pageId: job.business.id,
    title: job.title,
    city: job.city,
    jobType: job.jobType,
    vehicleType: job.vehicleType,
    payMin: formatAmount(job.payMin),
    payMax: formatAmount(job.payMax),
    currency: job.currency,
    payPeriod: job.payPeriod,
    description: job.description,
    closingDate: hasNewClosingDate ? getDefaultClosingDate() : job.closingDate,
    requiredClass: job.requiredClass?.code ?? null,
    requiredCredentials: job.requiredCredentials.map(({ code }) => code),
    requiredYears: job.requiredYears > 0 ? String(job.requiredYears) : '',
    homeTime: job.homeTime ?? null,
    shift: job.shift ?? null,
    openingCount: String(job.openingCount),
  };
}
