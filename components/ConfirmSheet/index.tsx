import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show progress; the caller closes it. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  requiresConnection?: boolean;
  /** Why the last attempt failed. */
  errorMessage?: string;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive,
  isLoading,
  requiresConnection,
  errorMessage,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        requiresConnection={requiresConnection}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="text"
        color="textSecondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
