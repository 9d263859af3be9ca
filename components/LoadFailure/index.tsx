import { getErrorMessage } from '@/api/problem';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { useConnectivity } from '@/hooks/useConnectivity';

type LoadFailureProps = { error: unknown; onRetry: () => void; isRetrying?: boolean };

/** Takes the place of content that failed to load and has no usable cached copy. */
export function LoadFailure({ error, onRetry, isRetrying }: LoadFailureProps) {
  const { status } = useConnectivity();

  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="No connection"
        message="Connect to the internet to load this."
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
      />
    );
  }
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} isRetrying={isRetrying} />;
}

/** Accompanies cached content whose request failed, unless the offline banner already says why. */
export function LoadFailureNotice({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { status } = useConnectivity();
  if (status !== 'online') return null;

  return <Notice tone="warning" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
}
