import type { Applicant, JobDetail, OwnApplicationDetail, OwnJob } from '@/api/generated';

import { leeds } from './catalogue';

const timestamp = '2027-01-10T08:00:00Z';

export function buildJob(overrides: Partial<JobDetail> = {}): JobDetail {
  return {
    id: 'job-1',
    title: 'Class 1 night trunker',
    business: {
      id: 'page-1',
      name: 'Pennine Freight',
      category: 'logistics',
      city: leeds,
      isVerified: false,
    },
    city: leeds,
    jobType: 'full_time',
    vehicleType: 'articulated_truck',
    payMin: 4_600_000,
    payMax: 5_200_000,
    currency: 'GBP',
    payPeriod: 'year',
    openingCount: 1,
    closingDate: '2027-01-31',
    status: 'open',
    publishedAt: timestamp,
    isSaved: false,
    match: { items: [{ kind: 'class', result: 'met', label: 'C+E' }], metCount: 1 },
    description: 'Depot to depot, trailer swaps only.',
    requiredClass: { code: 'GB:CE', label: 'C+E' },
    requiredCredentials: [],
    requiredYears: 0,
    pageOpenJobCount: 3,
    shareUrl: 'https://highbeam.example/j/job-1',
    isOwn: false,
    isInvited: false,
    ...overrides,
  };
}

export function buildOwnJob(
  overrides: Partial<OwnJob> = {},
  counts: Partial<OwnJob['applicationCounts']> = {},
): OwnJob {
  return {
    ...buildJob({ match: undefined }),
    viewCount: 212,
    applicationCounts: {
      submitted: 0,
      viewed: 0,
      shortlisted: 0,
      rejected: 0,
      hired: 0,
      withdrawn: 0,
      ...counts,
    },
    ...overrides,
  };
}

export function buildApplicant(overrides: Partial<Applicant> = {}): Applicant {
  return {
    id: 'application-1',
    status: 'submitted',
    createdAt: timestamp,
    updatedAt: timestamp,
    driver: { id: 'driver-1', role: 'driver', displayName: 'Sam Moyo', isVerified: true },
    licenceClasses: [{ code: 'GB:CE', label: 'C+E' }],
    yearsExperience: 15,
    match: {
      items: [
        { kind: 'class', result: 'met', label: 'C+E' },
        { kind: 'credential', result: 'not_met', label: 'Moffett' },
      ],
      metCount: 1,
    },
    ...overrides,
  };
}

export function buildOwnApplication(
  overrides: Partial<OwnApplicationDetail> = {},
): OwnApplicationDetail {
  return {
    id: 'application-1',
    status: 'shortlisted',
    createdAt: timestamp,
    updatedAt: timestamp,
    job: buildJob(),
    employerId: 'employer-1',
    timeline: [
      { status: 'submitted', createdAt: timestamp },
      { status: 'shortlisted', createdAt: timestamp },
    ],
    ...overrides,
  };
}
