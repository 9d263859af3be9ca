import { getLocales } from 'expo-localization';

/** Returns the phone's BCP 47 language tag, such as "en-GB". */
export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** Returns the ISO 3166-1 alpha-2 code of the phone's region setting, if it has one. */
export function getDeviceCountry(): string | undefined {
  const { regionCode } = getLocales()[0];
  // A region can also be a UN M49 area, such as "419" for Latin America.
  return regionCode?.length === 2 ? regionCode : undefined;
}
