import type { GroupSummary } from '@/api/generated';
import { formatCount } from '@/utils/text';

/** The user's words for the error codes of every group operation. */
export const groupMessagesByCode = {
  group_limit_reached: "You're in the most groups allowed. Leave one first.",
  removed_from_group: 'The owner removed you from this group. You can rejoin after 30 days.',
  not_group_member: 'Join the group to take part.',
  not_group_owner: 'Only the owner of the group can do that.',
  name_taken: 'A group with this name already exists. Choose another name.',
  job_unavailable: 'This job is no longer available.',
};

/** "Leeds · 1,204 members" or "Global · 1 member". */
export function describeGroup(group: GroupSummary): string {
  return `${group.city?.name ?? 'Global'} · ${formatCount(group.memberCount, 'member')}`;
}

export function describeLeaving(group: GroupSummary): string {
  if (group.memberCount === 1) {
    return "You're the last member, so the group and all its posts will be deleted.";
  }
  return group.viewerRole === 'owner'
    ? 'The longest-standing member becomes the owner. Your posts stay in the group.'
    : 'Its posts will leave your Feed. Your own posts stay in the group.';
}
