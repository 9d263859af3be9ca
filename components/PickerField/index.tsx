import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { FieldFrame } from '@/components/FieldFrame';
import { Icon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';

type PickerFieldProps = {
  label: string;
  /** The chosen value in the user's words; empty or undefined while nothing is chosen. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  hint?: string;
  errorMessage: string | undefined;
  onPress: () => void;
};

/** The box of a field whose value is chosen in a sheet or a dialog. */
export function PickerField({
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hint,
  errorMessage,
  onPress,
}: PickerFieldProps) {
  return (
    <View>
      <PressableArea
        aria-label={valueText ? `${label}: ${valueText}` : label}
        accessibilityHint={errorMessage ?? hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <FieldFrame
          label={label}
          hasError={errorMessage !== undefined}
          trailing={<Icon name={icon} color="textSecondary" />}
        >
          <AppText color={valueText ? 'text' : 'textSecondary'} numberOfLines={3}>
            {valueText || placeholder}
          </AppText>
        </FieldFrame>
      </PressableArea>
      <FieldError message={errorMessage} hint={hint} />
    </View>
  );
}
