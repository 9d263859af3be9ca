import { useNavigation } from '@react-navigation/native';

import type { Contact } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { IconAction } from '@/components/IconAction';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/utils/text';

import { canViewProfile } from '../canViewProfile';
import { ActionButton } from './ActionButton';
import { ContactButton } from './ContactButton';

function describeContact({ description, city, mutualCount }: Contact): string {
  const mutuals = mutualCount ? formatCount(mutualCount, 'mutual connection') : '';
  const facts = [city?.name, mutuals].filter(Boolean).join(' · ');
  return [description, facts].filter(Boolean).join('\n');
}

/** A user with their next step. Text buttons go under the name, which needs the row's width. */
export function ContactRow({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const { user, state } = contact;

  function openContact() {
    const canOpenProfile = canViewProfile(contact) && state !== 'incoming';
    navigation.navigate(canOpenProfile ? 'DriverProfile' : 'Chat', { userId: user.id });
  }

  return (
    <Card>
      <ListRow
        title={user.displayName}
        subtitle={describeContact(contact)}
        isVerified={user.isVerified}
        leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={44} />}
        trailing={
          state === 'connected' && (
            <IconAction
              icon="message-outline"
              label={`Message: ${user.displayName}`}
              variant="outline"
              color="primary"
              onPress={() => navigation.navigate('Chat', { userId: user.id })}
            />
          )
        }
        onPress={openContact}
      />
      {state === 'incoming' && (
        <ButtonRow>
          <ActionButton
            action="declineConnection"
            userId={user.id}
            label="Decline"
            accessibilityLabel={`Decline: ${user.displayName}`}
            size="small"
            variant="outline"
          />
          <ContactButton contact={contact} size="small" />
        </ButtonRow>
      )}
      {state !== 'incoming' && state !== 'connected' && (
        <ContactButton contact={contact} size="small" variant="outline" />
      )}
    </Card>
  );
}
