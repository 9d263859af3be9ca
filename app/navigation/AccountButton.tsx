import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { PressableArea } from '@/components/PressableArea';
import { sizes } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** The user's avatar, passed as `leading` to the Screen of each tab. */
export function AccountButton() {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <PressableArea
      aria-label="Your account"
      onPress={() => navigation.navigate('Home', { screen: 'More' })}
      style={styles.button}
    >
      <Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={32} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
