import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { useDevice } from '@/device/DeviceContext';
import type { CapturePermission } from '@/hooks/useCapturePermissions';

type PermissionPromptProps = {
  denied: readonly CapturePermission[];
  /** Completes "Allow it in Settings to …", for example "go live". */
  purpose: string;
};

function buildTexts({ denied, purpose }: PermissionPromptProps) {
  return {
    title: `Allow ${denied.join(' and ')} access`,
    message: `Highbeam can't use your ${denied.join(' or ')}. Allow access in Settings to ${purpose}.`,
  };
}

/** Fills a screen that cannot work without the `denied` permissions. */
export function PermissionPrompt(props: PermissionPromptProps) {
  const { permissions } = useDevice();

  return (
    <EmptyState
      {...buildTexts(props)}
      icon={props.denied.includes('camera') ? 'video-off-outline' : 'microphone-off'}
      action={{ label: 'Open Settings', onPress: () => void permissions.openSettings() }}
    />
  );
}

type PermissionSheetProps = PermissionPromptProps & { isOpen: boolean; onClose: () => void };

/** The same prompt over a screen that keeps working. */
export function PermissionSheet({ isOpen, onClose, ...props }: PermissionSheetProps) {
  const { permissions } = useDevice();

  function openSettings() {
    onClose();
    void permissions.openSettings();
  }

  return (
    <ConfirmSheet
      {...buildTexts(props)}
      isOpen={isOpen}
      onClose={onClose}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={openSettings}
    />
  );
}
