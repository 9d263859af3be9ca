import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { api, type City } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import { CityPickerSheet } from '@/app/city/CityPickerSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DebouncedSearchBar } from '@/components/DebouncedSearchBar';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/spacing';

import { ContactList } from '../components/ContactList';
import { SuggestionList } from '../components/SuggestionList';

const useDriverSearch = createPagedQuery(api.endpoints.searchDrivers);

export function FindDriversScreen() {
  const [name, setName] = useState('');
  const [city, setCity] = useState<City>();
  const [isPickingCity, setIsPickingCity] = useState(false);
  const query = name.trim();
  const isSearching = query !== '' || city !== undefined;
  const result = useDriverSearch(isSearching ? { query, cityId: city?.id } : skipToken);

  function clearSearch() {
    setName('');
    setCity(undefined);
  }

  return (
    <Screen title="Find drivers" dataUpdatedAt={result.updatedAt}>
      <View style={styles.controls}>
        <DebouncedSearchBar query={name} onSearch={setName} placeholder="Search by name" />
        <View style={styles.filters}>
          <Chip
            label={city?.name ?? 'Any city'}
            icon="map-marker-outline"
            isSelected={city !== undefined}
            hasMenu
            onPress={() => setIsPickingCity(true)}
          />
          {city && (
            <Button
              label="Clear city"
              variant="text"
              size="small"
              onPress={() => setCity(undefined)}
            />
          )}
        </View>
      </View>
      {isSearching ? (
        <ContactList
          result={result}
          empty={
            <EmptyState
              icon="account-search-outline"
              title="No drivers found"
              message="Check the spelling, or try another city."
              action={{ label: 'Clear search', onPress: clearSearch }}
            />
          }
        />
      ) : (
        <SuggestionList />
      )}
      <CityPickerSheet
        isOpen={isPickingCity}
        onSelect={setCity}
        onClose={() => setIsPickingCity(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.lg },
  filters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
