import { screen } from '@testing-library/react-native';

import { buildContact, peer } from '@/test/builders/chat';
import { networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { ConnectButton } from './ConnectButton';

it('keeps the Cancel sheet closed on connecting after a lost Cancel response', async () => {
  const { api } = renderScreen(() => <ConnectButton userId={peer.id} />, {
    handlers: {
      'GET /connections/:id': buildContact({ state: 'outgoing' }),
      'DELETE /connections/:id/request': networkFailure,
      'PUT /connections/:id/request': null,
    },
  });
  await pressControl('Pending');
  api.setHandlers({ 'GET /connections/:id': buildContact({ state: 'none' }) });
  await pressControl('Cancel request');
  await screen.findByRole('button', { name: 'Connect' });
  api.setHandlers({ 'GET /connections/:id': buildContact({ state: 'outgoing' }) });

  await pressControl('Connect');

  await screen.findByText('Pending');
  expect(screen.queryByText('Cancel request')).toBeNull();
});
