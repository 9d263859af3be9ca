/** One invalid request field. `field` is a path such as `licence.expiry`. */
export interface FieldProblem {
  field: string;
  code: string;
  message: string;
}

/** The serializable error of every failed request. `status` is absent without a response. */
export interface Problem {
  status?: number;
  code: string;
  errors?: FieldProblem[];
  /** Values for the user's text, such as the reason for a suspension. */
  params?: Record<string, string>;
}

const fallbackMessage = 'Something went wrong. Please try again.';

const genericMessagesByCode: Record<string, string> = {
  offline: "You're offline",
  network_error: "We can't reach Highbeam. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  validation_failed: "Some details aren't right. Check them and try again.",
  unauthenticated: "You've been signed out. Please sign in again.",
  forbidden: "Your account can't do that.",
  not_found: 'This is no longer available.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  body_too_large: "That's too large to send.",
  unavailable: 'Highbeam is unavailable right now. Try again in a moment.',
};

export function isProblem(value: unknown): value is Problem {
  return (
    typeof value === 'object' && value !== null && 'code' in value && typeof value.code === 'string'
  );
}

/** Returns the server's code, or `offline`, `network_error` or `timeout` without a response. */
export function getErrorCode(error: unknown): string | undefined {
  return isProblem(error) ? error.code : undefined;
}

/** Whether the server may have accepted the request that failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isProblem(error) && (error.status === undefined || error.status >= 500);
}

/** Whether the app aborted the request, as at sign-out. RTK Query reports that as an AbortError. */
export function isCancellation(error: unknown): boolean {
  const isAbortError =
    typeof error === 'object' && error !== null && 'name' in error && error.name === 'AbortError';
  return isAbortError || getErrorCode(error) === 'cancelled';
}

/**
 * Returns the text to show for `error`, which is empty for a cancellation. `messagesByCode`
 * overrides the generic texts.
 */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Partial<Record<string, string>> = {},
): string {
  if (isCancellation(error)) return '';
  const code = getErrorCode(error) ?? 'internal';
  return messagesByCode[code] ?? genericMessagesByCode[code] ?? fallbackMessage;
}

export function getFieldErrors(error: unknown): FieldProblem[] {
  return (isProblem(error) && error.errors) || [];
}
