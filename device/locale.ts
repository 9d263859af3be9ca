import { getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code of the phone's region setting. */
  regionCode: string | null;
}

export interface LocaleService {
  getLocale: () => DeviceLocale;
}

export const locale: LocaleService = {
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    return { languageTag, regionCode };
  },
};
