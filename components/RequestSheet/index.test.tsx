import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { RequestSheet } from '.';

type RequestResult = { error?: unknown };

function renderSheet(result: RequestResult | Promise<RequestResult>, onSuccess?: () => void) {
  function DraftScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <RequestSheet
          isOpen={isOpen}
          title="Delete this draft?"
          message="You can't get it back."
          confirmLabel="Delete"
          sendRequest={async () => result}
          successMessage="Draft deleted"
          messagesByCode={{ not_draft: 'It is already published.' }}
          onSuccess={onSuccess}
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }
  return renderScreen(DraftScreen);
}

it('closes when the request succeeds', async () => {
  renderSheet({});

  await pressControl('Delete');

  expect(screen.queryByText('Delete this draft?')).toBeNull();
});

it('skips onSuccess when a slow request ends after the screen was left', async () => {
  let resolveRequest!: (result: RequestResult) => void;
  const onSuccess = jest.fn();
  const { navigation } = renderSheet(
    new Promise<RequestResult>((resolve) => (resolveRequest = resolve)),
    onSuccess,
  );
  await pressControl('Delete');
  await pressControl('Cancel');
  act(() => navigation.goBack());

  await act(async () => resolveRequest({}));

  expect(onSuccess).not.toHaveBeenCalled();
});

it('stays open with the reason when the request fails', async () => {
  renderSheet({ error: { code: 'not_draft' } });

  await pressControl('Delete');

  expect(screen.getByText('It is already published.')).toBeOnTheScreen();
});

it('opens again without the earlier failure', async () => {
  renderSheet({ error: { code: 'not_draft' } });
  await pressControl('Delete');

  await pressControl('Cancel');
  await pressControl('Open');

  expect(screen.queryByText('It is already published.')).toBeNull();
});
