import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import * as qualificationText from '@/app/licence/qualificationText';
import { catalogueHandlers, saoPaulo } from '@/test/builders/catalogue';
import { buildListing } from '@/test/builders/profile';
import { buildEmployer } from '@/test/builders/user';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { DriverListScreen } from './DriverListScreen';

const listing = buildListing();
const unavailableEntry = { driver: listing.driver, note: '', canViewProfile: false };

function renderDrivers(handlers = {}, user = buildEmployer()) {
  const context = renderScreen(DriverListScreen, {
    user,
    handlers: {
      ...catalogueHandlers,
      'GET /hire-me-cards': { items: [listing], totalCount: 1 },
      'GET /shortlist': { items: [unavailableEntry], totalCount: 1 },
      ...handlers,
    },
  });
  const getLastQuery = () => context.api.getRequests('GET /hire-me-cards').at(-1).query;
  return { ...context, getLastQuery };
}

it("shows the distance in the employer's unit", async () => {
  renderDrivers();

  expect(await screen.findByText('11 yrs · Leeds, 9 mi')).toBeOnTheScreen();
});

it('filters by licence class around the home city', async () => {
  const { getLastQuery } = renderDrivers();

  await pressControl('Licence');
  await pressControl(/Class C\+E/, 'radio');

  await waitFor(() =>
    expect(getLastQuery()).toEqual({ cityId: '2644688', radiusKm: '40', licenceClass: 'GB:CE' }),
  );
});

it('lists a class that has a name without the word "Class"', async () => {
  const classes = [{ code: 'AE:HT', label: 'Heavy truck' }];
  renderDrivers({ 'GET /licence-catalogue': { jurisdiction: 'AE', classes, credentials: [] } });

  await pressControl('Licence');

  expect(screen.getByRole('radio', { name: 'Heavy truck' })).toBeOnTheScreen();
});

it('takes a typed class outside the catalogue', async () => {
  const { getLastQuery } = renderDrivers({}, buildEmployer({ city: saoPaulo, country: 'BR' }));

  await pressControl('Licence');
  await enterText('Name or code', 'e');
  await pressControl('Show results');

  await waitFor(() => expect(getLastQuery().licenceClass).toBe('BR:e'));
});

it('clears the filters from the empty state', async () => {
  renderDrivers({
    'GET /hire-me-cards': ({ query }) => ({ items: query.cityId ? [] : [listing] }),
  });

  await pressControl('Clear filters');

  expect(await screen.findByText('Night trunking wanted')).toBeOnTheScreen();
});

it('re-renders only the starred row, without a refetch', async () => {
  const otherListing = buildListing({
    driver: { ...listing.driver, id: 'driver-2', displayName: 'Tomasz Kowal' },
    card: { ...listing.card, id: 'card-2' },
    yearsExperience: 6,
  });
  const { api } = renderDrivers({
    'GET /hire-me-cards': { items: [listing, otherListing], totalCount: 2 },
    'PUT /shortlist/:id': null,
  });
  await screen.findByText('Shortlist (1)');
  await screen.findByText('Tomasz Kowal');
  api.setHandlers({ 'GET /shortlist': { items: [], totalCount: 2 } });
  // Each render of a card formats its experience once.
  const formatExperience = jest.spyOn(qualificationText, 'formatExperience');

  await pressControl('Shortlist Tomasz Kowal');
  await screen.findByText('Shortlist (2)');

  await waitFor(() => expect(formatExperience.mock.calls).toEqual([[6]]));
  expect(api.getRequests('GET /hire-me-cards')).toHaveLength(1);
});

it('marks a capped total', async () => {
  renderDrivers({
    'GET /hire-me-cards': { items: [listing], totalCount: 1000, isTotalCapped: true },
  });

  expect(await screen.findByText('1,000+ drivers · newest first')).toBeOnTheScreen();
});

it('marks a shortlisted driver without a card', async () => {
  renderDrivers();

  await pressControl('Shortlist (1)', 'tab');

  expect(await screen.findByText('No longer looking')).toBeOnTheScreen();
});

it('shows a saved note although the list fails to reload', async () => {
  const { api } = renderDrivers({ 'PUT /shortlist/:id/note': null });
  await pressControl('Shortlist (1)', 'tab');
  await pressControl('Add note on Amara Okafor');
  await enterText('Note', 'Call after 2 pm');
  api.setHandlers({ 'GET /shortlist': buildProblem(503, 'unavailable') });

  await pressControl('Save note');

  expect(await screen.findByRole('button', { name: 'Edit note on Amara Okafor' })).toBeVisible();
  expect(screen.getByText('Call after 2 pm')).toBeVisible();
});

describe('while a note is saving', () => {
  async function startNoteSave() {
    let resolveRequest;
    const { navigation } = renderDrivers({
      'PUT /shortlist/:id/note': () => new Promise((resolve) => (resolveRequest = resolve)),
    });
    await pressControl('Shortlist (1)', 'tab');
    await pressControl('Add note on Amara Okafor');
    await enterText('Note', 'Call after 2 pm');
    await pressControl('Save note');
    return { navigation, finishSave: () => act(async () => resolveRequest(null)) };
  }

  it('does not offer to discard it', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await startNoteSave();
    const [, pressBack] = addEventListener.mock.lastCall;

    act(() => void pressBack());

    expect(screen.getByRole('button', { name: 'Close (it may still be saved)' })).toBeOnTheScreen();
  });

  it('closes the sheet after the save, also over another screen', async () => {
    const { navigation, finishSave } = await startNoteSave();
    act(() => navigation.navigate('Settings'));

    await finishSave();

    await waitFor(() => expect(screen.queryByText('Only you can see it.')).toBeNull());
  });
});

it('saves a private note', async () => {
  const { api } = renderDrivers({ 'PUT /shortlist/:id/note': null });
  await pressControl('Shortlist (1)', 'tab');
  await pressControl('Add note on Amara Okafor');
  await enterText('Note', ' Call after 2 pm ');

  await pressControl('Save note');

  await waitFor(() => expect(screen.queryByText('Only you can see it.')).toBeNull());
  expect(api.getRequests('PUT /shortlist/:id/note')[0].body).toEqual({ note: 'Call after 2 pm' });
});
