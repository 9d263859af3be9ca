import { EmptyState } from '@/components/EmptyState';

type ErrorStateProps = {
  title?: string;
  /** What happened, in the user's words. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function ErrorState({
  title = "That didn't load",
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
