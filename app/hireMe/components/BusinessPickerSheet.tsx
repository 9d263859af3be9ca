import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useListBusinessPagesQuery, type BusinessReference } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { CardSkeleton } from '@/components/CardSkeleton';
import { DebouncedSearchBar } from '@/components/DebouncedSearchBar';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { LoadFailure } from '@/components/LoadFailure';
import { Sheet } from '@/components/Sheet';
import { businessCategoryLabels } from '@/constants/labels';
import { spacing } from '@/constants/spacing';

type BusinessSearchProps = { onSelect: (page: BusinessReference) => void };

type BusinessPickerSheetProps = BusinessSearchProps & { isOpen: boolean; onClose: () => void };

/** Searches the directory. Choosing a business closes the sheet. */
export function BusinessPickerSheet({ isOpen, onSelect, onClose }: BusinessPickerSheetProps) {
  function selectPage(page: BusinessReference) {
    onClose();
    onSelect(page);
  }

  return (
    <Sheet isOpen={isOpen} title="Hide from a business" isFullHeight onClose={onClose}>
      <BusinessSearch onSelect={selectPage} />
    </Sheet>
  );
}

function BusinessSearch({ onSelect }: BusinessSearchProps) {
  const [text, setText] = useState('');
  const { data, error, refetch } = useListBusinessPagesQuery({
    query: text.trim(),
  });

  function renderResults() {
    if (error) return <LoadFailure error={error} onRetry={refetch} />;
    if (!data) return <CardSkeleton avatarShape="square" />;
    if (data.items.length === 0) {
      return (
        <EmptyState
          icon="domain"
          title="No business by that name"
          message="Check the spelling. It may not be on Highbeam yet."
        />
      );
    }
    return data.items.map((page) => (
      <ListRow
        key={page.id}
        leading={
          <Avatar id={page.id} name={page.name} imageUrl={page.logoUrl} shape="square" size={44} />
        }
        title={page.name}
        subtitle={`${businessCategoryLabels[page.category]} · ${page.city.name}`}
        hasChevron={false}
        onPress={() => onSelect(page)}
      />
    ));
  }

  return (
    <>
      <DebouncedSearchBar query={text} onSearch={setText} placeholder="Business name" />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {renderResults()}
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.md } });
