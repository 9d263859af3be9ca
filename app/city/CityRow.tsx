import type { City } from '@/api/generated';
import { useCountry } from '@/app/city/useCountry';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

type CityRowProps = { city: City; icon?: IconName; onSelect: (city: City) => void };

export function CityRow({ city, icon = 'map-marker-outline', onSelect }: CityRowProps) {
  const country = useCountry(city.country);

  return (
    <ListRow
      title={city.name}
      subtitle={[city.region, country?.name].filter(Boolean).join(', ')}
      icon={icon}
      hasChevron={false}
      onPress={() => onSelect(city)}
    />
  );
}
