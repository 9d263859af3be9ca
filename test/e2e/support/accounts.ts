import { randomBytes } from 'node:crypto';

import type { CurrentUser } from '@/api/generated';

import { createRequestClient, type RequestClient } from './requests';

export const SEEDED_DRIVER_EMAIL = 'driver@example.com';
export const SEEDED_EMPLOYER_EMAIL = 'employer@example.com';
export const LEEDS_CITY_ID = 2644688;

type Session = { token: string; user: CurrentUser };

/** A signed-in user, with a client that calls the API as that user. */
export type Account = Session & { api: RequestClient };

const anonymousApi = createRequestClient();

function buildAccount(session: Session): Account {
  return { ...session, api: createRequestClient(session.token) };
}

export function generateEmail(): string {
  return `user-${randomBytes(6).toString('hex')}@example.com`;
}

/** Returns the last sign-in code sent to recipient, an email address or an E.164 number. */
export async function readSignInCode(recipient: string): Promise<string> {
  const query = new URLSearchParams({ to: recipient });
  const { code } = await anonymousApi.get<{ code: string }>(`/dev/outbox?${query}`);
  return code;
}

/** Signs a seeded account in. All tests share it, so a test that writes creates its own account. */
export async function signInAs(email: string): Promise<Account> {
  return buildAccount(await anonymousApi.post<Session>('/dev/sessions', { email }));
}

/** Creates an account that has not completed onboarding. */
export async function signUp(role: 'driver' | 'employer'): Promise<Account> {
  const email = generateEmail();
  await anonymousApi.post('/auth/code', { email, role });
  const code = await readSignInCode(email);
  return buildAccount(await anonymousApi.post<Session>('/auth/verify', { email, code }));
}

async function createAccount(role: 'driver' | 'employer', fields: object): Promise<Account> {
  const account = await signUp(role);
  const user = await account.api.post<CurrentUser>(`/onboarding/${role}`, {
    cityId: LEEDS_CITY_ID,
    hasAcceptedTerms: true,
    ...fields,
  });
  return { ...account, user };
}

/** Creates an onboarded driver in Leeds. overrides replaces fields of the onboarding request. */
export function createDriver(overrides: object = {}): Promise<Account> {
  const expiry = `${new Date().getFullYear() + 3}-06-30`;
  return createAccount('driver', {
    displayName: 'Daniel Reid',
    licence: { classes: ['GB:B', 'GB:C', 'GB:CE'], number: 'REID9807154DA9KT', expiry },
    ...overrides,
  });
}

/** Creates an onboarded employer in Leeds, with one business page. */
export function createEmployer(overrides: object = {}): Promise<Account> {
  return createAccount('employer', {
    displayName: 'Ruth Calder',
    companyName: 'Calder Haulage',
    category: 'logistics',
    ...overrides,
  });
}
