import { screen, waitFor } from '@testing-library/react-native';

import { catalogueHandlers, leeds } from '@/test/builders/catalogue';
import { buildEmployer } from '@/test/builders/user';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { AccountEditorScreen } from './AccountEditorScreen';

const ROUTE = 'PUT /me';

function renderEditor(handlers = {}) {
  return renderScreen(AccountEditorScreen, {
    user: buildEmployer({ photoUrl: '/media/photo-1/thumbnail' }),
    handlers: {
      ...catalogueHandlers,
      [ROUTE]: buildEmployer({ displayName: 'Helen Marshall' }),
      ...handlers,
    },
  });
}

async function saveName(name: string) {
  await enterText('Your name', name);
  await pressControl('Save details');
}

it('saves a new name with the stored photo and city', async () => {
  const { api, navigation } = renderEditor();

  await saveName(' Helen Marshall ');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(api.getRequests(ROUTE)[0].body).toEqual({
    displayName: 'Helen Marshall',
    photoId: 'photo-1',
    cityId: leeds.id,
  });
});

it("updates the session's user from the response", async () => {
  const { api, store } = renderEditor();
  await screen.findByLabelText('Your name');
  api.setHandlers({ 'GET /me': buildProblem(503, 'unavailable') });

  await saveName('Helen Marshall');

  await waitFor(() => expect(store.getState().session.user.displayName).toBe('Helen Marshall'));
});

it('refuses an empty name', async () => {
  const { api } = renderEditor();

  await saveName(' ');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toEqual([]);
});
