import { addTagTypes, api } from '@/api/generated';

const catalogueTags: readonly string[] = ['City', 'LicenceCatalogue'];

/** A block hides a user's content in every feature, so it invalidates all but the catalogues. */
export function invalidateUserContent() {
  return api.util.invalidateTags(addTagTypes.filter((tag) => !catalogueTags.includes(tag)));
}
