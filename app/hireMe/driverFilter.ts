import type { CurrentUser, JobType } from '@/api/generated';
import { createCityRadius, type CityRadius } from '@/app/city/CityRadiusSheet';
import { addCalendarDays, getToday } from '@/utils/dates';

export type DriverFilter = {
  area?: CityRadius;
  licenceClass?: string;
  credential?: string;
  jobType?: JobType;
  minYearsExperience?: number;
  availableWithinDays?: number;
  isVerified?: true;
};

/** The filter that the Drivers tab opens with: the area around the employer's city. */
export function createInitialFilter(user: CurrentUser | null): DriverFilter {
  return { area: user?.city && createCityRadius(user.city, user.country) };
}

export function buildCardQuery({ area, availableWithinDays: dayCount, ...fields }: DriverFilter) {
  const availableBy = dayCount === undefined ? undefined : addCalendarDays(getToday(), dayCount);
  return { ...fields, cityId: area?.city.id, radiusKm: area?.radiusKm, availableBy };
}
