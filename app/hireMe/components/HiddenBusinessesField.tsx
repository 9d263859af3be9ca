import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BusinessReference } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FieldContainer } from '@/components/FieldContainer';
import { FieldError } from '@/components/FieldError';
import type { FieldProps } from '@/components/FieldFrame/types';
import { FieldGroup } from '@/components/FieldGroup';
import { IconAction } from '@/components/IconAction';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/spacing';

import { BusinessPickerSheet } from './BusinessPickerSheet';

const MAX_PAGE_COUNT = 20;

export const hiddenPageMessages = { invalid: 'One of these is no longer listed. Remove it.' };

/** The suggestions that can still see the card. */
export function listOpenSuggestions(
  suggestions: BusinessReference[],
  hiddenPages: BusinessReference[],
) {
  return suggestions.filter((page) => !hiddenPages.some(({ id }) => id === page.id));
}

type HiddenBusinessesFieldProps<Values extends FieldValues> = FieldProps<
  Values,
  BusinessReference[]
> & { suggestions: BusinessReference[] };

/** The businesses that a card is hidden from, with the driver's current employers as suggestions. */
export function HiddenBusinessesField<Values extends FieldValues>({
  control,
  name,
  label,
  suggestions,
}: HiddenBusinessesFieldProps<Values>) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const pages: BusinessReference[] = field.value;
  const isFull = pages.length >= MAX_PAGE_COUNT;
  const omitPage = (pageId: string) => pages.filter(({ id }) => id !== pageId);
  const addPage = (page: BusinessReference) =>
    field.onChange([...omitPage(page.id), { id: page.id, name: page.name }]);

  return (
    <FieldGroup label={label}>
      <View style={styles.rows}>
        {pages.map((page) => (
          <ListRow
            key={page.id}
            leading={<Avatar id={page.id} name={page.name} shape="square" size={40} />}
            title={page.name}
            subtitle="Can't see your card"
            trailing={
              <IconAction
                icon="close"
                label={`Stop hiding from ${page.name}`}
                onPress={() => field.onChange(omitPage(page.id))}
              />
            }
          />
        ))}
        {listOpenSuggestions(suggestions, pages).map((page) => (
          <ListRow
            key={page.id}
            leading={<Avatar id={page.id} name={page.name} shape="square" size={40} />}
            title={page.name}
            subtitle="Your current employer?"
            trailing={
              <Button
                label="Hide"
                accessibilityLabel={`Hide from ${page.name}`}
                variant="outline"
                size="small"
                isDisabled={isFull}
                onPress={() => addPage(page)}
              />
            }
          />
        ))}
        <FieldContainer ref={ref}>
          <Button
            label={isFull ? `You can hide from up to ${MAX_PAGE_COUNT}` : 'Add a business'}
            icon="plus"
            variant="outline"
            isDisabled={isFull}
            onPress={() => setIsPickerOpen(true)}
          />
          <FieldError
            message={fieldState.error?.message}
            hint="Hiding can't stop someone who uses another account."
          />
        </FieldContainer>
      </View>
      <BusinessPickerSheet
        isOpen={isPickerOpen}
        onSelect={addPage}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.md, paddingTop: spacing.xs } });
