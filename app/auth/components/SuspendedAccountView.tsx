import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useDevice } from '@/device/DeviceContext';
import { notifyError } from '@/utils/toast';

// Keeps an address on one line. Break characters would be copied with the selected text.
const MAX_CONTACT_FONT_SCALE = 1.3;

/** The params of the `account_suspended` error. */
export type Suspension = Partial<Record<'reason' | 'contact', string>>;

/** `contact` is an email address, an https URL or a postal address, which has no link. */
function getContactUrl(contact: string): string | undefined {
  if (contact.startsWith('https://')) return contact;
  const emailAddress = /[^\s<>]+@[^\s<>]+/.exec(contact)?.[0];
  return emailAddress && `mailto:${emailAddress}`;
}

export function SuspendedAccountView({ reason, contact = '' }: Suspension) {
  const { links } = useDevice();
  const contactUrl = getContactUrl(contact);
  const openContact = (url: string) =>
    links.openUrl(url).catch(() => notifyError(`We couldn't open that. Contact ${contact}.`));

  return (
    <Screen
      title="Sign in"
      isScrollable
      footer={
        contactUrl && (
          <Button label="Contact support" onPress={() => void openContact(contactUrl)} />
        )
      }
    >
      <EmptyState
        icon="account-lock-outline"
        tone="danger"
        title="Your account is suspended"
        message="You can't sign in, and other members can't see your profile or posts."
      />
      <Card>
        <AppText variant="heading">Why</AppText>
        <AppText>{reason}</AppText>
      </Card>
      <Card>
        <AppText variant="heading">Think this is a mistake?</AppText>
        <AppText color="textSecondary">
          Contact support, and include the email address or number that you sign in with.
        </AppText>
        <AppText weight="semibold" selectable maxFontSizeMultiplier={MAX_CONTACT_FONT_SCALE}>
          {contact}
        </AppText>
      </Card>
    </Screen>
  );
}
