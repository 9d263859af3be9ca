import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup } from '@/test/builders/group';
import { buildDriver } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import * as groupText from '../groupText';
import { GroupListScreen } from './GroupListScreen';

function renderList() {
  return renderScreen(GroupListScreen, {
    user: buildDriver(),
    handlers: {
      'GET /groups': ({ query }) => ({ items: query.filter === 'joined' ? [buildGroup()] : [] }),
    },
  });
}

it('offers to start a group where there is none nearby', async () => {
  const { navigation } = renderList();
  await screen.findByText('Global · 1,204 members');
  await pressControl('Nearby', 'tab');

  await pressControl('Start a group');

  expect(navigation.getCurrentRoute()?.name).toBe('GroupEditor');
});

it('searches every group, whichever view is selected', async () => {
  const { api } = renderList();

  await enterText('Group name or city', ' tanker ');

  expect(await screen.findByText('No groups match your search')).toBeVisible();
  expect(api.getRequests('GET /groups').at(-1)?.query).toMatchObject({
    filter: 'all',
    query: 'tanker',
  });
});

it('renders no group for a keystroke', async () => {
  renderList();
  await screen.findByText('Global · 1,204 members');
  const describeGroup = jest.spyOn(groupText, 'describeGroup');

  fireEvent.changeText(screen.getByLabelText('Group name or city'), 't');

  expect(describeGroup).not.toHaveBeenCalled();
});
