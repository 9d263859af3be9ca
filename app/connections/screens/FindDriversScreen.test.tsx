import { fireEvent, screen } from '@testing-library/react-native';

import { buildContact } from '@/test/builders/chat';
import { renderScreen } from '@/test/renderScreen';
import { enterText } from '@/test/userActions';

import * as contactRow from '../components/ContactRow';
import { FindDriversScreen } from './FindDriversScreen';

it('replaces the suggestions with the results for a name', async () => {
  jest.useFakeTimers();
  const { api } = renderScreen(FindDriversScreen, {
    handlers: {
      'GET /driver-suggestions': { items: [buildContact({ state: 'none', mutualCount: 2 })] },
      'GET /driver-search': { items: [] },
    },
  });
  await screen.findByText(/Leeds · 2 mutual connections/);

  await enterText('Search by name', ' Joy ');

  expect(await screen.findByText('No drivers found')).toBeOnTheScreen();
  expect(api.getRequests('GET /driver-search')).toMatchObject([{ query: { query: 'Joy' } }]);
});

it('renders no driver for a keystroke', async () => {
  const renderRow = jest.spyOn(contactRow, 'ContactRow');
  renderScreen(FindDriversScreen, {
    handlers: { 'GET /driver-suggestions': { items: [buildContact({ state: 'none' })] } },
  });
  await screen.findByText('Tomasz Kowal');
  const renderCount = renderRow.mock.calls.length;

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'J');

  expect(renderRow).toHaveBeenCalledTimes(renderCount);
});
