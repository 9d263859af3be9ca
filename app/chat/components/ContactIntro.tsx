import { StyleSheet, View } from 'react-native';

import type { Contact } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { ScrollContent } from '@/components/ScrollContent';
import { spacing } from '@/constants/spacing';
import { isolateName } from '@/utils/names';

import { describeState } from '../describeState';
import { TypingIndicator } from './TypingIndicator';

/** The body of a chat without messages. */
export function ContactIntro({ contact }: { contact: Contact }) {
  const { user, description, city, state } = contact;
  const details = [description && isolateName(description), city?.name].filter(Boolean).join(' · ');

  return (
    <ScrollContent>
      <View style={styles.intro}>
        <Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={96} />
        <AppText variant="sheetTitle" align="center" style={styles.name}>
          {user.displayName}
        </AppText>
        {details ? (
          <AppText color="textSecondary" align="center">
            {details}
          </AppText>
        ) : null}
        {state === 'connected' && (
          <AppText weight="medium" color="primary" align="center" style={styles.name}>
            {describeState(contact)}
          </AppText>
        )}
      </View>
      <TypingIndicator user={user} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxl },
  name: { width: '100%', marginTop: spacing.sm },
});
