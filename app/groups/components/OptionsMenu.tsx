import { useState, type ComponentProps } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import type { IconName } from '@/components/Icon';
import { IconAction } from '@/components/IconAction';
import { RequestSheet } from '@/components/RequestSheet';
import type { ColorName } from '@/constants/colors';

import { groupMessagesByCode } from '../groupText';

type Removal = Omit<ComponentProps<typeof RequestSheet>, 'isOpen' | 'onClose' | 'messagesByCode'>;

type OptionsMenuProps = {
  /** What a screen reader announces for the button. */
  label: string;
  color?: ColorName;
  /** A false entry is left out. */
  actions: (SheetAction | false)[];
  /** The last action, which asks for confirmation. */
  removal: (Removal & { icon: IconName }) | false;
};

/** A "…" button with its menu. */
export function OptionsMenu({
  label,
  color = 'textSecondary',
  actions,
  removal,
}: OptionsMenuProps) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal'>();
  const closeSheet = () => setOpenSheet(undefined);
  // A refetch can withdraw `removal` while its sheet is open, which skips `onClose`.
  if (!removal && openSheet === 'removal') closeSheet();

  const removalAction = removal && {
    label: removal.confirmLabel,
    icon: removal.icon,
    isDestructive: true,
    onPress: () => setOpenSheet('removal'),
  };

  return (
    <>
      <IconAction
        icon="dots-horizontal"
        label={label}
        color={color}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        actions={[...actions, removalAction].filter((action) => action !== false)}
        onClose={closeSheet}
      />
      {removal && (
        <RequestSheet
          {...removal}
          isOpen={openSheet === 'removal'}
          messagesByCode={groupMessagesByCode}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
