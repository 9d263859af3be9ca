import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildContact } from '@/test/builders/chat';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ConnectionsScreen } from './ConnectionsScreen';

beforeEach(() => jest.useFakeTimers());

function renderList(component, listRoute, state, writeRoute) {
  let items = [buildContact({ state })];
  return renderScreen(component, {
    params: { section: state },
    handlers: { [listRoute]: () => ({ items }), [writeRoute]: () => void (items = []) },
  });
}

it.each([
  ['Accept', 'POST /connections/:id/accept'],
  ['Decline', 'POST /connections/:id/decline'],
])('removes a request from the list after %s', async (answer, route) => {
  renderList(ConnectionsScreen, 'GET /connections', 'incoming', route);

  await pressControl(`${answer}: Tomasz Kowal`);

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

it('cancels a sent request', async () => {
  renderList(ConnectionsScreen, 'GET /connections', 'outgoing', 'DELETE /connections/:id/request');

  await pressControl('Pending: Tomasz Kowal');
  await pressControl('Cancel request');

  expect(await screen.findByText('No requests sent')).toBeOnTheScreen();
});

it('unblocks a user', async () => {
  renderList(BlockedUsersScreen, 'GET /blocks', 'blocked', 'DELETE /blocks/:id');

  await pressControl('Unblock: Tomasz Kowal');
  await act(async () => fireEvent.press(screen.getByLabelText('Unblock')));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
