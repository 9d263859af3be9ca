import type { Contact } from '@/api/generated';

/** The server sends a city only to a viewer who may see the driver's details. */
export function canViewProfile({ user, city }: Contact): boolean {
  return user.role === 'driver' && city !== undefined;
}
