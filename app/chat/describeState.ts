import type { Contact } from '@/api/generated';
import { formatDate, getCalendarDate } from '@/utils/dates';
import { isolateName } from '@/utils/names';

/** Returns why the viewer can or cannot message `contact`, in the user's words. */
export function describeState({ user, state, retryAt }: Contact): string {
  const name = isolateName(user.displayName);
  switch (state) {
    case 'connected':
      return "You're connected. Say hello.";
    case 'none':
      return `You can message ${name} once you're connected.`;
    case 'outgoing':
      return `You can message ${name} once they accept your request.`;
    case 'incoming':
      return `${name} wants to connect. Accept to start messaging.`;
    case 'declined': {
      const retryDate = retryAt ? `on ${formatDate(getCalendarDate(retryAt))}` : 'later';
      return `Your request wasn't accepted. You can send another ${retryDate}.`;
    }
    case 'blocked':
      return `You blocked ${name}.`;
    case 'unavailable':
      return user.isDeleted ? 'This account was deleted.' : "You can't message this account.";
  }
}
