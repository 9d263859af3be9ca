import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldContainer, type FieldRef } from '@/components/FieldContainer';
import { FieldError } from '@/components/FieldError';
import { FieldFrame } from '@/components/FieldFrame';
import { LabelIcon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';

type PickerFieldProps = {
  ref?: FieldRef;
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
  ref,
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hint,
  errorMessage,
  onPress,
}: PickerFieldProps) {
  return (
    <FieldContainer ref={ref}>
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
          trailing={<LabelIcon name={icon} color="textSecondary" />}
        >
          <AppText color={valueText ? 'text' : 'textSecondary'} numberOfLines={3}>
            {valueText || placeholder}
          </AppText>
        </FieldFrame>
      </PressableArea>
      <FieldError message={errorMessage} hint={hint} />
    </FieldContainer>
  );
}
