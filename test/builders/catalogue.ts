export const leeds = {
  id: 2644688,
  name: 'Leeds',
  region: 'England',
  country: 'GB',
  timeZone: 'Europe/London',
};

export const saoPaulo = {
  id: 3448439,
  name: 'São Paulo',
  region: 'São Paulo',
  country: 'BR',
  timeZone: 'America/Sao_Paulo',
};

const britishCatalogue = {
  jurisdiction: 'GB',
  isFreeText: false,
  maxFreeTextLength: 20,
  classes: [
    { code: 'GB:C', label: 'C', description: 'Class 2' },
    { code: 'GB:CE', label: 'C+E', description: 'Class 1' },
  ],
  credentials: [{ code: 'GB:CPC', label: 'Driver CPC' }],
};

const freeTextCatalogue = {
  jurisdiction: 'BR',
  isFreeText: true,
  maxFreeTextLength: 20,
  classes: [],
  credentials: [],
};

/** mockApi handlers for the country, city and licence fields. */
export const catalogueHandlers = {
  'GET /countries': {
    items: [
      { code: 'BR', name: 'Brazil', callingCode: 55, currency: 'BRL' },
      { code: 'GB', name: 'United Kingdom', callingCode: 44, currency: 'GBP' },
    ],
  },
  'GET /cities': ({ query }) => ({
    items: [leeds, saoPaulo].filter((city) => !query.country || city.country === query.country),
  }),
  'GET /licence-catalogue': ({ query }) =>
    query.jurisdiction === 'BR' || Number(query.cityId) === saoPaulo.id
      ? freeTextCatalogue
      : britishCatalogue,
};
