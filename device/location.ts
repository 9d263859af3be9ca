import { Accuracy, getCurrentPositionAsync, reverseGeocodeAsync } from 'expo-location';

export interface CityHint {
  cityName: string;
  regionName: string | null;
  countryCode: string | null;
}

export interface LocationService {
  /**
   * Returns the names of the city that the phone is in, or null outside one. Request the
   * `location` permission first. Rejects when the phone cannot find its position.
   */
  getCityHint: () => Promise<CityHint | null>;
}

/** The system geocoder is a network service, so it gets a point on a grid of about 5 km. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 20) / 20;
}

export const location: LocationService = {
  async getCityHint() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    const [address] = await reverseGeocodeAsync({
      latitude: roundCoordinate(coords.latitude),
      longitude: roundCoordinate(coords.longitude),
    });
    const cityName = address?.city ?? address?.subregion;
    if (!address || !cityName) return null;
    return { cityName, regionName: address.region, countryCode: address.isoCountryCode };
  },
};
