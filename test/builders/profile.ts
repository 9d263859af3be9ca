import type {
  DriverProfile,
  HireMeCardListing,
  OwnHireMeCard,
  OwnLicence,
  OwnProfile,
  ProfileDetails,
} from '@/api/generated';

import { leeds } from './catalogue';
import { buildDriver } from './user';

const classCE = { code: 'GB:CE', label: 'C+E' };

function buildDetails(): ProfileDetails {
  const { id, role, displayName } = buildDriver();
  return {
    driver: { id, role, displayName, isVerified: true },
    city: leeds,
    headline: 'Class 1 driver',
    yearsExperience: 11,
    licenceClasses: [classCE],
    credentials: [],
    vehicleTypes: ['tanker'],
    skills: ['Tail lift'],
    languages: [],
    workHistory: [
      {
        id: 'entry-1',
        role: 'Night trunker',
        employerName: 'Calder Chilled',
        from: '2021-03-01',
        to: '2023-02-01',
        description: '',
      },
    ],
  };
}

export function buildOwnCard(overrides: Partial<OwnHireMeCard> = {}): OwnHireMeCard {
  return {
    id: 'card-1',
    headline: 'Night trunking wanted',
    city: leeds,
    jobType: 'full_time',
    availableFrom: '2020-01-01',
    status: 'active',
    viewCount: 14,
    postedAt: '2020-01-01T12:00:00Z',
    expiresAt: '2100-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildOwnProfile(overrides: Partial<OwnProfile> = {}): OwnProfile {
  const completeness = { percent: 80, nextStep: 'languages' } as const;
  return { ...buildDetails(), licenceStatus: 'verified', completeness, ...overrides };
}

export function buildDriverProfile(overrides: Partial<DriverProfile> = {}): DriverProfile {
  return { ...buildDetails(), canShortlist: true, isShortlisted: false, ...overrides };
}

export function buildOwnLicence(overrides: Partial<OwnLicence> = {}): OwnLicence {
  return {
    classes: [classCE],
    number: 'OKAFO855120AM9XZ',
    expiry: '2100-06-30',
    status: 'verified',
    submittedAt: '2020-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildListing(overrides: Partial<HireMeCardListing> = {}): HireMeCardListing {
  const { id, headline, city, jobType, availableFrom } = buildOwnCard();
  return {
    driver: buildDetails().driver,
    card: { id, headline, city, jobType, availableFrom },
    yearsExperience: 11,
    classLabels: ['C+E'],
    credentialLabels: ['ADR'],
    distanceKm: 14,
    isShortlisted: false,
    ...overrides,
  };
}
