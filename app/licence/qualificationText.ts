import { formatCount } from '@/utils/text';

/** "Class C+E" for a code, and a class that is already a name unchanged. */
export function formatClass(label = ''): string {
  return /^[A-Z0-9+]{1,5}$/.test(label) ? `Class ${label}` : label;
}

/** "11 yrs", or "Under 1 yr". */
export function formatExperience(yearCount: number): string {
  return yearCount === 0 ? 'Under 1 yr' : formatCount(yearCount, 'yr');
}
