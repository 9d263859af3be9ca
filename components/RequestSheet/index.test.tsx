import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { RequestSheet } from '.';

function renderSheet(result: { error?: unknown }) {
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
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }
  renderScreen(DraftScreen);
}

it('closes when the request succeeds', async () => {
  renderSheet({});

  await pressControl('Delete');

  expect(screen.queryByText('Delete this draft?')).toBeNull();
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
