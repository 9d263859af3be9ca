import { useState } from 'react';

import { useLazySearchCitiesQuery, type City } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useDevice } from '@/device/DeviceContext';

const NOT_FOUND_MESSAGE = "We couldn't tell which city you're in. Search for it by name.";

type CitySuggestion =
  | { status: 'idle' | 'loading' | 'denied' }
  | { status: 'found'; city: City }
  | { status: 'failed'; message: string };

/** Finds the city that the phone is in. Only the city's name reaches the server. */
export function useCitySuggestion() {
  const { permissions, location } = useDevice();
  const [searchCities] = useLazySearchCitiesQuery();
  const [suggestion, setSuggestion] = useState<CitySuggestion>({ status: 'idle' });

  async function findSuggestion(): Promise<CitySuggestion> {
    if ((await permissions.request('location')) !== 'granted') return { status: 'denied' };

    const hint = await location.getCityHint().catch(() => null);
    if (!hint) return { status: 'failed', message: NOT_FOUND_MESSAGE };

    const search = { query: hint.cityName, country: hint.countryCode ?? undefined };
    const { data, error } = await searchCities(search);
    if (error || !data) return { status: 'failed', message: getErrorMessage(error) };

    const { items } = data;
    const city = items.find(({ region }) => region === hint.regionName) ?? items[0];
    return city ? { status: 'found', city } : { status: 'failed', message: NOT_FOUND_MESSAGE };
  }

  async function requestSuggestion() {
    setSuggestion({ status: 'loading' });
    setSuggestion(await findSuggestion());
  }

  return { suggestion, requestSuggestion };
}
