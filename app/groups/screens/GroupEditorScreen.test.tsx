import { screen, waitFor } from '@testing-library/react-native';

import { catalogueHandlers, leeds } from '@/test/builders/catalogue';
import { buildGroup } from '@/test/builders/group';
import { buildDriver } from '@/test/builders/user';
import { buildProblem, type Handlers } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { GroupEditorScreen } from './GroupEditorScreen';

function renderEditor(handlers: Handlers = {}, params?: object) {
  return renderScreen(GroupEditorScreen, {
    user: buildDriver(),
    params,
    handlers: { ...catalogueHandlers, ...handlers },
  });
}

it.each([
  ['ab', 'Use at least 3 characters.'],
  ['a'.repeat(61), 'Use at most 60 characters. Remove 1.'],
])(
  'keeps the name %s, and shows its error with that of the missing city',
  async (name, message) => {
    renderEditor();
    await enterText('Group name', name);

    await pressControl('Create group');

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByText('Choose a city for a local group.')).toBeVisible();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue(name);
  },
);

it('shows a taken name under its field', async () => {
  renderEditor({
    'POST /groups': buildProblem(422, 'validation_failed', [{ field: 'name', code: 'name_taken' }]),
  });
  await enterText('Group name', 'night shift');
  await pressControl('Global', 'radio');

  await pressControl('Create group');

  expect(await screen.findByText(/A group with this name already exists/)).toBeVisible();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('night shift');
});

it('opens the group that it creates', async () => {
  const { navigation } = renderEditor({ 'POST /groups': buildGroup() });
  await enterText('Group name', 'Night Shift');
  await pressControl('Global', 'radio');

  await pressControl('Create group');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Group',
      params: { groupId: 'group-1' },
    }),
  );
});

it('drops the city when a local group becomes global', async () => {
  const group = buildGroup({ scope: 'local', city: leeds, viewerRole: 'owner' });
  const { api, navigation } = renderEditor(
    { 'GET /groups/:id': group, 'PUT /groups/:id': group },
    { groupId: group.id },
  );
  await pressControl('Global', 'radio');

  await pressControl('Save changes');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
  expect(api.getRequests('PUT /groups/:id')[0]?.body).toEqual({
    name: group.name,
    scope: 'global',
    description: group.description,
  });
});
