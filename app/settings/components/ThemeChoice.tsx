import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type PreferencesState, selectTheme, themeChanged } from '@/store/preferencesSlice';

const themeOptions: { value: PreferencesState['theme']; label: string; icon: IconName }[] = [
  { value: 'system', label: 'Match my phone', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function ThemeChoice() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(selectTheme);

  return (
    <View role="radiogroup" aria-label="Appearance">
      {themeOptions.map(({ value, label, icon }) => (
        <ListRow
          key={value}
          title={label}
          icon={icon}
          choice={{ role: 'radio', isChecked: value === theme }}
          onPress={() => dispatch(themeChanged(value))}
        />
      ))}
    </View>
  );
}
