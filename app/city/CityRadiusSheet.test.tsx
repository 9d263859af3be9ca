import { screen, waitFor } from '@testing-library/react-native';

import { CityRadiusSheet } from '@/app/city/CityRadiusSheet';
import { catalogueHandlers, leeds, saoPaulo } from '@/test/builders/catalogue';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

function renderSheet({ handlers = {}, device = {} } = {}) {
  const onChange = jest.fn();
  const context = renderScreen(
    () => <CityRadiusSheet isOpen value={undefined} onChange={onChange} onClose={jest.fn()} />,
    { handlers: { ...catalogueHandlers, ...handlers }, device },
  );
  return { onChange, ...context };
}

it("converts a radius in the user's unit to kilometres", async () => {
  const { onChange } = renderSheet();

  await pressControl('50 mi', 'radio');
  await pressControl('Show results');

  expect(onChange).toHaveBeenCalledWith({ city: leeds, radiusKm: 80 });
});

it('clears the filter', async () => {
  const { onChange } = renderSheet();

  await pressControl('Search anywhere');

  expect(onChange).toHaveBeenCalledWith(undefined);
});

it('searches cities of every country', async () => {
  const { onChange } = renderSheet();

  await pressControl(/^City/);
  await enterText('Search for a city', 'sao paulo');
  await pressControl(/São Paulo/);
  await pressControl('Show results');

  expect(onChange).toHaveBeenCalledWith({ city: saoPaulo, radiusKm: 40 });
});

it("sends only the name of the phone's city to the server", async () => {
  const { api } = renderSheet();

  await pressControl(/^City/);
  await pressControl(/Use my location/);

  await waitFor(() => expect(screen.queryByText('Highbeam only learns your city')).toBeNull());
  expect(api.getRequests('GET /cities').at(-1).query).toEqual({ query: 'Leeds', country: 'GB' });
});

it('explains a denied location permission', async () => {
  renderSheet({ device: { permissions: { request: async () => 'denied' } } });

  await pressControl(/^City/);
  await pressControl(/Use my location/);

  expect(await screen.findByText(/Location is off for Highbeam/)).toBeOnTheScreen();
});

it('offers Retry when the search fails', async () => {
  const { api } = renderSheet({ handlers: { 'GET /cities': buildProblem(500, 'internal') } });
  await pressControl(/^City/);
  await screen.findByText("That didn't load");
  api.setHandlers(catalogueHandlers);

  await pressControl('Retry');

  expect(await screen.findByText('England, United Kingdom')).toBeOnTheScreen();
});
