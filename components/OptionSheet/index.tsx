import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SearchBar } from '@/components/SearchBar';
import { Sheet } from '@/components/Sheet';

import { filterOptions } from './filterOptions';

export type Option<Value> = { value: Value; label: string; description?: string; icon?: IconName };

type OptionSheetProps<Value> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** Adds a search bar with this placeholder, and makes the sheet full height. */
  searchPlaceholder?: string;
  /** Adds a Clear button while something is selected, as a filter needs. */
  onClear?: () => void;
} & (
  | { isMultiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { isMultiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
);

/** A single choice closes the sheet. A multiple choice reports each change and closes on Done. */
export function OptionSheet<Value extends string | number>(props: OptionSheetProps<Value>) {
  const { isOpen, onClose, title, message, options, searchPlaceholder, onClear } = props;

  function isSelected(option: Option<Value>): boolean {
    return props.isMultiple ? props.value.includes(option.value) : props.value === option.value;
  }

  function selectOption(option: Option<Value>) {
    if (props.isMultiple) {
      const otherValues = props.value.filter((value) => value !== option.value);
      props.onChange(isSelected(option) ? otherValues : [...otherValues, option.value]);
    } else {
      onClose();
      props.onChange(option.value);
    }
  }

  function clearSelection() {
    onClose();
    onClear?.();
  }

  const renderOption = (option: Option<Value>) => (
    <ListRow
      key={option.value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      choice={{ role: props.isMultiple ? 'checkbox' : 'radio', isChecked: isSelected(option) }}
      onPress={() => selectOption(option)}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      message={message}
      isFullHeight={Boolean(searchPlaceholder)}
    >
      {searchPlaceholder ? (
        <SearchableOptions
          options={options}
          placeholder={searchPlaceholder}
          renderOption={renderOption}
        />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
      {props.isMultiple && <Button label="Done" onPress={onClose} />}
      {onClear && options.some(isSelected) && (
        <Button label="Clear" variant="text" onPress={clearSelection} />
      )}
    </Sheet>
  );
}

type SearchableOptionsProps<Value> = {
  options: readonly Option<Value>[];
  placeholder: string;
  renderOption: (option: Option<Value>) => ReactElement;
};

function SearchableOptions<Value>({
  options,
  placeholder,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchBar value={query} onChangeText={setQuery} placeholder={placeholder} />
      <BottomSheetFlatList
        data={filterOptions(options, query)}
        keyExtractor={(option: Option<Value>) => String(option.value)}
        renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No matches" message="Check the spelling." />
        }
      />
    </>
  );
}
