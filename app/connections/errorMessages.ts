import { getErrorMessage } from '@/api/problem';

const messagesByCode = {
  not_found: 'This person is no longer available.',
  connection_not_allowed: "You can't connect with this account.",
  request_declined: 'You can send another request 30 days after the last one was declined.',
  request_not_pending: 'This request was withdrawn.',
  rate_limited: "You've done that a lot recently. Try again later.",
};

export function getConnectionErrorMessage(error: unknown): string {
  return getErrorMessage(error, messagesByCode);
}
