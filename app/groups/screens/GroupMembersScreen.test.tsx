import { screen, waitFor } from '@testing-library/react-native';

import type { GroupRole } from '@/api/generated';
import { buildGroup, otherDriver } from '@/test/builders/group';
import { buildDriver } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { GroupMembersScreen } from './GroupMembersScreen';

function renderMembers(viewerRole: GroupRole) {
  return renderScreen(GroupMembersScreen, {
    user: buildDriver(),
    params: { groupId: 'group-1' },
    handlers: {
      'GET /groups/:id': buildGroup({ viewerRole }),
      'GET /groups/:id/members': { items: [{ user: otherDriver, state: 'none', role: 'member' }] },
      [`DELETE /groups/group-1/members/${otherDriver.id}`]: null,
    },
  });
}

it('offers a member Connect, but not removal', async () => {
  renderMembers('member');

  expect(await screen.findByRole('button', { name: 'Connect: Tomasz Kowal' })).toBeVisible();
  expect(screen.queryByLabelText('Options for Tomasz Kowal')).toBeNull();
});

it("opens a member's profile", async () => {
  const { navigation } = renderMembers('member');

  await pressControl(/^(TK ?)?Tomasz Kowal/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DriverProfile',
    params: { userId: otherDriver.id },
  });
});

it('lets the owner remove a member after confirming', async () => {
  const { api } = renderMembers('owner');
  await pressControl('Options for Tomasz Kowal');
  await pressControl('Remove from group');
  api.setHandlers({ 'GET /groups/:id/members': { items: [] } });

  await pressControl('Remove from group');

  await waitFor(() => expect(screen.queryByText('Tomasz Kowal')).toBeNull());
});
