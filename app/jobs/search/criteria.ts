import type {
  JobAlert,
  JobFilter,
  JobType,
  ListJobsApiArg,
  PayPeriod,
  VehicleType,
} from '@/api/generated';
import { formatCityRadius, type CityRadius } from '@/app/city/CityRadiusSheet';
import { jobTypeLabels, payPeriodSuffixes, vehicleTypeLabels } from '@/constants/labels';
import { formatMoney } from '@/utils/money';
import { isolateName } from '@/utils/names';

export type JobSort = NonNullable<ListJobsApiArg['sort']>;

export type MinimumPay = { minPay: number; currency: string; payPeriod: PayPeriod };

/** The driver's filters, as the screen edits them. */
export type JobCriteria = {
  query: string;
  location: CityRadius | undefined;
  jobTypes: JobType[];
  vehicleTypes: VehicleType[];
  pay: MinimumPay | undefined;
  fitsLicence: boolean;
};

export const emptyCriteria: JobCriteria = {
  query: '',
  location: undefined,
  jobTypes: [],
  vehicleTypes: [],
  pay: undefined,
  fitsLicence: false,
};

/** Returns `criteria` in the server's normal form, so that equal searches give equal objects. */
export function createJobFilter(criteria: JobCriteria): JobFilter {
  const { location, jobTypes, vehicleTypes, pay, fitsLicence } = criteria;
  const query = criteria.query.trim().replace(/\s+/g, ' ');
  return {
    ...(query && { query }),
    ...(location && { cityId: location.city.id, radiusKm: location.radiusKm }),
    ...(jobTypes.length > 0 && { jobTypes: [...jobTypes].sort() }),
    ...(vehicleTypes.length > 0 && { vehicleTypes: [...vehicleTypes].sort() }),
    ...(pay && { minPay: pay.minPay, currency: pay.currency, payPeriod: pay.payPeriod }),
    ...(fitsLicence && { fitsLicence }),
  };
}

export function getAlertCriteria({ filter, city }: JobAlert): JobCriteria {
  const { minPay, currency, payPeriod } = filter;
  return {
    query: filter.query ?? '',
    location: city && { city, radiusKm: filter.radiusKm ?? 0 },
    jobTypes: filter.jobTypes ?? [],
    vehicleTypes: filter.vehicleTypes ?? [],
    pay: minPay && currency && payPeriod ? { minPay, currency, payPeriod } : undefined,
    fitsLicence: filter.fitsLicence ?? false,
  };
}

export function areCriteriaEqual(first: JobCriteria, second: JobCriteria): boolean {
  return JSON.stringify(createJobFilter(first)) === JSON.stringify(createJobFilter(second));
}

/** "£15+ an hour" */
export function formatMinimumPay({ minPay, currency, payPeriod }: MinimumPay): string {
  return `${formatMoney(minPay, currency)}+ ${payPeriodSuffixes[payPeriod]}`;
}

/** Names the keyword and location in `title`, and every other filter in `subtitle`. */
export function describeCriteria(criteria: JobCriteria, country: string | undefined) {
  const { query, location, jobTypes, vehicleTypes, pay, fitsLicence } = criteria;
  const area = location ? formatCityRadius(location, country) : 'Anywhere';
  const details = [
    ...jobTypes.map((jobType) => jobTypeLabels[jobType]),
    ...vehicleTypes.map((vehicleType) => vehicleTypeLabels[vehicleType]),
    ...(pay ? [formatMinimumPay(pay)] : []),
    ...(fitsLicence ? ['Fits my licence'] : []),
  ];
  return {
    title: query ? `“${isolateName(query)}” · ${area}` : area,
    subtitle: details.join(' · ') || 'All jobs',
  };
}
