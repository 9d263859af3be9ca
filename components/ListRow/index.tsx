import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, LabelIcon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import { VerifiedName } from '@/components/VerifiedName';
import { sizes, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Content before the text, such as an Avatar. A row with it has a bold title. */
  leading?: ReactNode;
  /** Shows the verified mark after the title. */
  isVerified?: boolean;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  /** Content after the pressable area, such as a Button or Tag. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row one option of a choice, with a mark that shows `isChecked`. */
  choice?: { role: 'radio' | 'checkbox'; isChecked: boolean };
  style?: StyleProp<ViewStyle>;
};

const choiceIcons = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

/** A row of a list, menu or card. It has no horizontal padding of its own. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  isVerified,
  value,
  trailing,
  onPress,
  choice,
  hasChevron = Boolean(onPress) && !trailing && !choice,
  isDestructive,
  isDisabled,
  style,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  // With large text, only the title is beside `leading`, and the subtitle gets the whole width.
  const isLeadingInTitle = isLargeText && Boolean(leading);
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const titleText = (
    <VerifiedName
      name={title}
      isVerified={isVerified}
      weight={leading ? 'semibold' : 'medium'}
      color={isDestructive ? 'danger' : 'text'}
      numberOfLines={isLargeText ? 3 : 2}
    />
  );
  const valueText = value ? (
    <AppText
      variant="secondary"
      color="textSecondary"
      align={isLargeText ? 'left' : 'right'}
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  ) : null;

  const content = (
    <>
      {!isLeadingInTitle && leading}
      {icon && !isLargeText && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={styles.text}>
        {isLeadingInTitle ? (
          <View style={[styles.row, styles.topAligned]}>
            {leading}
            <View style={styles.text}>{titleText}</View>
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {choice && (
        <LabelIcon
          name={choiceIcons[choice.role][choice.isChecked ? 'checked' : 'unchecked']}
          color={choice.isChecked ? 'primary' : 'inputBorder'}
        />
      )}
      {hasChevron && !isLeadingInTitle && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        isLargeText && styles.wrappingRow,
        isLeadingInTitle && styles.topAligned,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {onPress ? (
        <PressableArea
          role={choice?.role ?? 'button'}
          aria-checked={choice?.isChecked}
          disabled={isDisabled}
          onPress={onPress}
          style={[contentStyle, !leading && styles.menuContent]}
        >
          {content}
        </PressableArea>
      ) : (
        <View style={[contentStyle, icon && styles.menuContent]}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // With large text, a `trailing` that is wider than a switch moves under the content.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: spacing.xs },
  topAligned: { alignItems: 'flex-start' },
  wideContent: { minWidth: '70%' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  menuContent: { minHeight: 52, paddingVertical: spacing.sm },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.5 },
});
