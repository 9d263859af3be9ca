import { act } from '@testing-library/react-native';

import { buildDriver } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { BlockSheet } from './BlockSheet';

async function startBlockRequest() {
  let resolveRequest;
  const onBlocked = jest.fn();
  const user = buildDriver({ id: 'other-driver' });
  const { navigation } = renderScreen(
    () => <BlockSheet isOpen user={user} onClose={jest.fn()} onBlocked={onBlocked} />,
    { handlers: { 'PUT /blocks/:id': () => new Promise((resolve) => (resolveRequest = resolve)) } },
  );
  await pressControl('Block');
  return { navigation, onBlocked, finishRequest: () => act(async () => resolveRequest(null)) };
}

it('calls onBlocked after the response', async () => {
  const { onBlocked, finishRequest } = await startBlockRequest();

  await finishRequest();

  expect(onBlocked).toHaveBeenCalledTimes(1);
});

it('does not call onBlocked after the user has left the screen', async () => {
  const { navigation, onBlocked, finishRequest } = await startBlockRequest();

  act(() => navigation.goBack());
  await finishRequest();

  expect(onBlocked).not.toHaveBeenCalled();
});
