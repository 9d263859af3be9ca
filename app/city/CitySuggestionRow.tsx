import type { City } from '@/api/generated';
import { CityRow } from '@/app/city/CityRow';
import { useCitySuggestion } from '@/app/city/useCitySuggestion';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useDevice } from '@/device/DeviceContext';

/** "Use my location", which turns into the suggested city for the user to confirm. */
export function CitySuggestionRow({ onSelect }: { onSelect: (city: City) => void }) {
  const { permissions } = useDevice();
  const { suggestion, requestSuggestion } = useCitySuggestion();

  if (suggestion.status === 'found') {
    return <CityRow city={suggestion.city} icon="crosshairs-gps" onSelect={onSelect} />;
  }

  const isLoading = suggestion.status === 'loading';
  return (
    <>
      <ListRow
        title={isLoading ? 'Finding your city…' : 'Use my location'}
        subtitle="Highbeam only learns your city"
        icon="crosshairs-gps"
        hasChevron={false}
        isDisabled={isLoading}
        onPress={requestSuggestion}
      />
      {suggestion.status === 'denied' && (
        <Notice
          tone="warning"
          message="Location is off for Highbeam. Search for your city, or allow it in Settings."
          action={{ label: 'Settings', onPress: permissions.openSettings }}
        />
      )}
      {suggestion.status === 'failed' && <Notice tone="warning" message={suggestion.message} />}
    </>
  );
}
