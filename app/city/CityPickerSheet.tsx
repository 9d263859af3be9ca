import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { useSearchCitiesQuery, type City } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { CityRow } from '@/app/city/CityRow';
import { CitySuggestionRow } from '@/app/city/CitySuggestionRow';
import { CardSkeleton } from '@/components/CardSkeleton';
import { DebouncedSearchBar } from '@/components/DebouncedSearchBar';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Sheet } from '@/components/Sheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';

type CitySearchProps = {
  /** Restricts the search to one country. */
  country?: string;
  onSelect: (city: City) => void;
};

type CityPickerSheetProps = CitySearchProps & {
  isOpen: boolean;
  title?: string;
  onClose: () => void;
};

/** Searches the server's cities. Choosing one closes the sheet. */
export function CityPickerSheet({
  isOpen,
  title = 'City',
  country,
  onSelect,
  onClose,
}: CityPickerSheetProps) {
  function selectCity(city: City) {
    onClose();
    onSelect(city);
  }

  return (
    <Sheet isOpen={isOpen} title={title} isFullHeight onClose={onClose}>
      <CitySearch country={country} onSelect={selectCity} />
    </Sheet>
  );
}

function CitySearch({ country, onSelect }: CitySearchProps) {
  const user = useCurrentUser();
  const [text, setText] = useState('');
  const query = text.trim();
  // An empty query lists the biggest cities, which are useful only in the user's own country.
  const searchedCountry = query === '' ? (country ?? user.country) : country;

  return (
    <>
      <DebouncedSearchBar query={text} onSearch={setText} placeholder="Search for a city" />
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {query === '' && <CitySuggestionRow onSelect={onSelect} />}
        <CityResults query={query} country={searchedCountry} onSelect={onSelect} />
      </BottomSheetScrollView>
    </>
  );
}

function CityResults({ query, country, onSelect }: CitySearchProps & { query: string }) {
  const { data, error, refetch } = useSearchCitiesQuery({ query, country });

  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  if (!data) return <CardSkeleton />;
  if (data.items.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No city by that name"
        message="Check the spelling, or try the nearest town."
      />
    );
  }
  return data.items.map((city) => <CityRow key={city.id} city={city} onSelect={onSelect} />);
}
