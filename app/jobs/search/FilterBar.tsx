import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CityRadiusSheet, formatCityRadius } from '@/app/city/CityRadiusSheet';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import type { ThemeColors } from '@/constants/colors';
import { jobTypeOptions, vehicleTypeOptions } from '@/constants/labels';
import { spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { emptyCriteria, formatMinimumPay, type JobCriteria } from './criteria';
import { MinimumPaySheet } from './MinimumPaySheet';

type FilterBarProps = { criteria: JobCriteria; onChange: (change: Partial<JobCriteria>) => void };

export function FilterBar({ criteria, onChange }: FilterBarProps) {
  const { country } = useCurrentUser();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const [openSheet, setOpenSheet] = useState<'location' | 'pay'>();
  const { location, pay, fitsLicence, jobTypes, vehicleTypes } = criteria;
  const activeCount = [location, pay, fitsLicence, jobTypes[0], vehicleTypes[0]].filter(
    Boolean,
  ).length;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <View style={!isLargeText && styles.row}>
        <View style={!isLargeText && styles.filters}>
          <ChipBar>
            <Chip
              hasMenu
              label={location ? formatCityRadius(location, country) : 'Anywhere'}
              isSelected={location !== undefined}
              onPress={() => setOpenSheet('location')}
            />
            <Chip
              label="Fits my licence"
              isSelected={fitsLicence}
              onPress={() => onChange({ fitsLicence: !fitsLicence })}
            />
            <MultipleChoiceChip
              title="Job type"
              options={jobTypeOptions}
              values={jobTypes}
              onChange={(values) => onChange({ jobTypes: values })}
            />
            <MultipleChoiceChip
              title="Vehicle"
              options={vehicleTypeOptions}
              values={vehicleTypes}
              onChange={(values) => onChange({ vehicleTypes: values })}
            />
            <Chip
              hasMenu
              label={pay ? formatMinimumPay(pay) : 'Pay'}
              isSelected={pay !== undefined}
              onPress={() => setOpenSheet('pay')}
            />
          </ChipBar>
        </View>
        {/* An active chip can be scrolled out of view, so this one stays outside the bar. */}
        {activeCount > 0 && (
          <View style={isLargeText ? styles.clearBelow : styles.clear}>
            <Chip
              role="button"
              icon="close"
              label={`Clear ${activeCount}`}
              onPress={() => onChange({ ...emptyCriteria, query: criteria.query })}
            />
          </View>
        )}
      </View>
      <CityRadiusSheet
        isOpen={openSheet === 'location'}
        value={location}
        onChange={(value) => onChange({ location: value })}
        onClose={closeSheet}
      />
      {openSheet === 'pay' && (
        <MinimumPaySheet
          value={pay}
          country={location?.city.country ?? country}
          onChange={(value) => onChange({ pay: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

type MultipleChoiceChipProps<Value> = {
  title: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
};

function MultipleChoiceChip<Value extends string>({
  title,
  options,
  values,
  onChange,
}: MultipleChoiceChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const firstLabel = options.find((option) => values.includes(option.value))?.label ?? title;

  return (
    <>
      <Chip
        hasMenu
        label={values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel}
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isMultiple
        isOpen={isOpen}
        title={title}
        options={options}
        value={values}
        onChange={onChange}
        onClear={() => onChange([])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    filters: { flex: 1 },
    // ChipBar extends past its parent by the page padding.
    clear: {
      marginLeft: spacing.page,
      marginVertical: -spacing.xs,
      paddingLeft: spacing.sm,
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
    clearBelow: { alignSelf: 'flex-start', marginTop: spacing.xs },
  });
