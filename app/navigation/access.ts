import type { Role } from './types';

interface RoleRestriction {
  role?: Role;
  deniedMessage?: string;
}

const defaultDeniedMessages: Record<Role, string> = {
  driver: 'This is for drivers only',
  employer: 'This is for employers only',
};

/** Returns why `userRole` may not open a screen or tab, or undefined if it may. */
export function getDeniedMessage(
  { role, deniedMessage }: RoleRestriction,
  userRole: string | undefined,
): string | undefined {
  if (!role || role === userRole) return undefined;
  return deniedMessage ?? defaultDeniedMessages[role];
}

export function isRoleAllowed(restriction: RoleRestriction, userRole: string | undefined): boolean {
  return getDeniedMessage(restriction, userRole) === undefined;
}
