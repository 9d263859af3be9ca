import { useState } from 'react';

import { useGetLicenceCatalogueQuery } from '@/api/generated';
import { CityRadiusSheet, formatCityRadius, type CityRadius } from '@/app/city/CityRadiusSheet';
import { formatClass } from '@/app/licence/qualificationText';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { jobTypeOptions } from '@/constants/labels';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import type { DriverFilter } from '../driverFilter';
import { FreeTextFilterChip } from './FreeTextFilterChip';

const experienceOptions = [1, 2, 5, 10].map((value) => ({ value, label: `${value}+ years` }));

const availabilityOptions = [
  { value: 0, label: 'Available now' },
  { value: 7, label: 'Within a week' },
  { value: 14, label: 'Within 2 weeks' },
  { value: 30, label: 'Within a month' },
];

type DriverFilterBarProps = { filter: DriverFilter; onChange: (filter: DriverFilter) => void };

export function DriverFilterBar({ filter, onChange }: DriverFilterBarProps) {
  const { country, city: homeCity } = useCurrentUser();
  const [isAreaOpen, setIsAreaOpen] = useState(false);
  const cityId = (filter.area?.city ?? homeCity)?.id ?? 0;
  const { data: catalogue } = useGetLicenceCatalogueQuery({ cityId });
  const updateFilter = (changes: DriverFilter) => onChange({ ...filter, ...changes });

  function changeArea(area: CityRadius | undefined) {
    // Classes and credentials belong to a country.
    const isSameCountry =
      (area?.city ?? homeCity)?.country === (filter.area?.city ?? homeCity)?.country;
    updateFilter(
      isSameCountry ? { area } : { area, licenceClass: undefined, credential: undefined },
    );
  }

  function renderCodeChip(title: string, name: 'licenceClass' | 'credential') {
    const props = {
      title,
      value: filter[name],
      onChange: (code: string | undefined) => updateFilter({ [name]: code }),
    };
    if (!catalogue) return null;
    if (catalogue.isFreeText) return <FreeTextFilterChip {...props} catalogue={catalogue} />;

    const isClass = name === 'licenceClass';
    const options = (isClass ? catalogue.classes : catalogue.credentials).map((entry) => ({
      value: entry.code,
      label: isClass ? formatClass(entry.label) : entry.label,
      description: entry.description,
    }));
    const message = isClass ? 'Includes drivers whose higher class covers it.' : undefined;
    return options.length > 0 && <OptionChip {...props} options={options} message={message} />;
  }

  return (
    <ChipBar>
      <Chip
        label={filter.area ? formatCityRadius(filter.area, country) : 'Anywhere'}
        isSelected={Boolean(filter.area)}
        hasMenu
        onPress={() => setIsAreaOpen(true)}
      />
      <CityRadiusSheet
        isOpen={isAreaOpen}
        value={filter.area}
        onChange={changeArea}
        onClose={() => setIsAreaOpen(false)}
      />
      {renderCodeChip('Licence', 'licenceClass')}
      <Chip
        label="Verified"
        isSelected={Boolean(filter.isVerified)}
        onPress={() => updateFilter({ isVerified: filter.isVerified ? undefined : true })}
      />
      <OptionChip
        title="Job type"
        options={jobTypeOptions}
        value={filter.jobType}
        onChange={(jobType) => updateFilter({ jobType })}
      />
      <OptionChip
        title="Available"
        options={availabilityOptions}
        value={filter.availableWithinDays}
        onChange={(availableWithinDays) => updateFilter({ availableWithinDays })}
      />
      <OptionChip
        title="Experience"
        options={experienceOptions}
        value={filter.minYearsExperience}
        onChange={(minYearsExperience) => updateFilter({ minYearsExperience })}
      />
      {renderCodeChip('Credential', 'credential')}
    </ChipBar>
  );
}

type OptionChipProps<Value> = {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

function OptionChip<Value extends string | number>(props: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? props.title}
        isSelected={props.value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value>
        {...props}
        isOpen={isOpen}
        onClear={() => props.onChange(undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
