import { useNavigation } from '@react-navigation/native';

import { useGetSignInOptionsQuery } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { contactTypes } from '../contactForm';

/** The user's email address and phone number, each in a row that adds or changes it. */
export function ContactRows() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isPhoneEnabled = useGetSignInOptionsQuery().data?.isPhoneEnabled ?? true;
  const types = user.phone || isPhoneEnabled ? (['email', 'phone'] as const) : (['email'] as const);

  return types.map((type) => {
    const { label, addLabel, icon } = contactTypes[type];
    const isEditable = type === 'email' || isPhoneEnabled;
    return (
      <ListRow
        key={type}
        icon={icon}
        title={user[type] ? label : addLabel}
        subtitle={user[type] ?? 'A second way to sign in'}
        onPress={isEditable ? () => navigation.navigate('AddContact', { type }) : undefined}
      />
    );
  });
}
