import { useForm } from 'react-hook-form';

import type { City } from '@/api/generated';
import { CityField } from '@/app/city/CityField';
import { Button } from '@/components/Button';
import { ChipField } from '@/components/ChipField';
import { Sheet } from '@/components/Sheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { convertToKilometres, formatDistance } from '@/utils/distance';

// In the user's unit: miles or kilometres.
const RADIUS_CHOICES = [10, 25, 50, 100];
const DEFAULT_RADIUS = 25;

export type CityRadius = { city: City; radiusKm: number };

/** Returns `city` with the default radius in the unit of the user's `country`. */
export function createCityRadius(city: City, country: string | undefined): CityRadius {
  return { city, radiusKm: convertToKilometres(DEFAULT_RADIUS, country) };
}

/** The label of a filter chip: "Leeds + 25 mi". */
export function formatCityRadius({ city, radiusKm }: CityRadius, country: string | undefined) {
  return `${city.name} + ${formatDistance(radiusKm, country)}`;
}

type CityRadiusSheetProps = {
  isOpen: boolean;
  /** Undefined means anywhere. */
  value: CityRadius | undefined;
  onChange: (value: CityRadius | undefined) => void;
  onClose: () => void;
};

/** The location filter of a list: a city and a distance around it. */
export function CityRadiusSheet({ isOpen, value, onChange, onClose }: CityRadiusSheetProps) {
  function applyValue(nextValue: CityRadius | undefined) {
    onClose();
    onChange(nextValue);
  }

  return (
    <Sheet isOpen={isOpen} title="Location" onClose={onClose}>
      <CityRadiusForm value={value} onChange={applyValue} />
    </Sheet>
  );
}

function CityRadiusForm({ value, onChange }: Pick<CityRadiusSheetProps, 'value' | 'onChange'>) {
  const { country, city: homeCity } = useCurrentUser();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      city: value?.city ?? homeCity ?? null,
      radiusKm: String(value?.radiusKm ?? convertToKilometres(DEFAULT_RADIUS, country)),
    },
  });

  const radiusOptions = RADIUS_CHOICES.map((radius) => {
    const kilometres = convertToKilometres(radius, country);
    return { value: String(kilometres), label: formatDistance(kilometres, country) };
  });

  const applyFilter = handleSubmit(({ city, radiusKm }) =>
    onChange(city ? { city, radiusKm: Number(radiusKm) } : undefined),
  );

  return (
    <>
      <CityField control={control} name="city" label="City" />
      <ChipField control={control} name="radiusKm" label="Within" options={radiusOptions} />
      <Button label="Show results" onPress={() => applyFilter()} />
      <Button label="Search anywhere" variant="text" onPress={() => onChange(undefined)} />
    </>
  );
}
