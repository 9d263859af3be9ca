import { ConfirmSheet } from '@/components/ConfirmSheet';

type ParkedSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Completes "Stop somewhere safe before you …", for example "go live". */
  activity: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
};

/** Asks a driver to confirm that the vehicle is parked before a camera, broadcast or game starts. */
export function ParkedSheet({ isOpen, onClose, activity, onConfirm }: ParkedSheetProps) {
  function confirmParked() {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Are you parked?"
      message={`Stop somewhere safe before you ${activity}. Never do it while driving.`}
      confirmLabel="I'm parked"
      cancelLabel="Not now"
      onConfirm={confirmParked}
    />
  );
}
