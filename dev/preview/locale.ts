import type { LocaleService } from '@/device/locale';

export const locale: LocaleService = {
  getLocale: () => ({
    languageTag: navigator.language,
    regionCode: new Intl.Locale(navigator.language).region ?? null,
  }),
};
