import { useListCountriesQuery, type Country } from '@/api/generated';

/** Returns the name, calling code and currency of the country `code`, once the list has loaded. */
export function useCountry(code: string | null | undefined): Country | undefined {
  const { data } = useListCountriesQuery();
  return data?.items.find((country) => country.code === code);
}
