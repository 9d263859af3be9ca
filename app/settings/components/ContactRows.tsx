import { useNavigation } from '@react-navigation/native';

import { useGetSignInOptionsQuery } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useWrappableEmail } from '@/hooks/useWrappableEmail';

import { contactTypes } from '../contactForm';

/** The user's email address and phone number, or a row that adds the missing one. */
export function ContactRows() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const contacts = { email: useWrappableEmail(user.email), phone: user.phone };
  const isPhoneEnabled = useGetSignInOptionsQuery().data?.isPhoneEnabled ?? true;
  const types = user.phone || isPhoneEnabled ? (['email', 'phone'] as const) : (['email'] as const);

  return types.map((type) => {
    const { label, addLabel, icon } = contactTypes[type];
    return contacts[type] ? (
      <ListRow key={type} icon={icon} title={label} subtitle={contacts[type]} />
    ) : (
      <ListRow
        key={type}
        icon={icon}
        title={addLabel}
        subtitle="A second way to sign in"
        onPress={() => navigation.navigate('AddContact', { type })}
      />
    );
  });
}
