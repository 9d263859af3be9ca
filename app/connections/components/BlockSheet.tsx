import { ConfirmActionSheet, type ConfirmActionSheetProps } from './ConfirmActionSheet';

type BlockSheetProps = Omit<ConfirmActionSheetProps, 'action' | 'onSuccess'> & {
  onBlocked?: () => void;
};

/** The confirmation behind "Block" in any feature's menu. */
export function BlockSheet({ onBlocked, ...sheetProps }: BlockSheetProps) {
  return <ConfirmActionSheet action="blockUser" onSuccess={onBlocked} {...sheetProps} />;
}
