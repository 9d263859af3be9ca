import type { CurrentUser } from '@/api/generated';

const leeds = {
  id: 2644688,
  name: 'Leeds',
  region: 'England',
  country: 'GB',
  timeZone: 'Europe/London',
};

export function buildDriver(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: '01900000-0000-7000-8000-000000000001',
    role: 'driver',
    displayName: 'Amara Okafor',
    email: 'driver@example.com',
    country: 'GB',
    city: leeds,
    isOnboarded: true,
    isVerified: false,
    ...overrides,
  };
}

export function buildEmployer(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return buildDriver({
    id: '01900000-0000-7000-8000-000000000002',
    role: 'employer',
    displayName: 'Helen Marsh',
    email: 'employer@example.com',
    ...overrides,
  });
}
