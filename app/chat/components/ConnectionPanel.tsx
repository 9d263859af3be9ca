import type { Contact } from '@/api/generated';
import { ActionButton } from '@/app/connections/components/ActionButton';
import { ContactButton } from '@/app/connections/components/ContactButton';
import { AppText } from '@/components/AppText';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';

import { describeState } from '../describeState';

/** Replaces the composer while the pair is not connected. */
export function ConnectionPanel({ contact }: { contact: Contact }) {
  return (
    <>
      <AppText
        variant="secondary"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {describeState(contact)}
      </AppText>
      {contact.state !== 'declined' && <ContactButton contact={contact} />}
      {contact.state === 'incoming' && (
        <ActionButton
          action="declineConnection"
          userId={contact.user.id}
          label="Decline"
          variant="text"
          size="small"
          color="textSecondary"
        />
      )}
    </>
  );
}
