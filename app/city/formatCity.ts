import type { City } from '@/api/generated';

/** "Leeds, England", or the name alone where the region would add nothing. */
export function formatCity({ name, region }: Pick<City, 'name' | 'region'>): string {
  return region && region !== name ? `${name}, ${region}` : name;
}
