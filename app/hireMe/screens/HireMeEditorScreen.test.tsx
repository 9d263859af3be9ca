import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { useGetHiddenBusinessesQuery } from '@/api/generated';
import * as cityField from '@/app/city/CityField';
import { Button } from '@/components/Button';
import { buildOwnCard, buildOwnProfile } from '@/test/builders/profile';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { HireMeEditorScreen } from './HireMeEditorScreen';

const employerPage = { id: 'page-1', name: 'Calder Chilled' };

function renderEditor(component, handlers = {}) {
  return renderScreen(component, {
    handlers: {
      'GET /me/profile': buildOwnProfile(),
      'GET /me/hidden-businesses': { items: [], suggestions: [employerPage] },
      'POST /me/hire-me-cards': buildOwnCard(),
      ...handlers,
    },
  });
}

it('previews the headline while it is typed', async () => {
  renderEditor(HireMeEditorScreen);

  await enterText('Headline', 'Tanker shifts wanted');

  expect(screen.getByText('Tanker shifts wanted')).toBeOnTheScreen();
});

it('re-renders no other field on a keystroke in the headline', async () => {
  const renderCityField = jest.spyOn(cityField, 'CityField');
  renderEditor(HireMeEditorScreen);
  await enterText('Headline', 'T');
  renderCityField.mockClear();

  await enterText('Headline', 'Ta');

  expect(renderCityField).not.toHaveBeenCalled();
});

it('posts the card together with the suggested hidden employer', async () => {
  const { api, navigation } = renderEditor(HireMeEditorScreen);
  await enterText('Headline', 'Tanker shifts wanted');
  await pressControl('Hide from Calder Chilled');

  await pressControl('Post card');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
  expect(api.getRequests('POST /me/hire-me-cards')[0].body.hiddenPageIds).toEqual(['page-1']);
});

it('warns above the form until the current employer is hidden', async () => {
  renderEditor(HireMeEditorScreen);
  await screen.findByText(/Calder Chilled will see this card/);

  await pressControl('Hide it');

  expect(screen.queryByText(/will see this card/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Stop hiding from Calder Chilled' })).toBeVisible();
});

it('keeps a business hidden that the cached list lacks', async () => {
  function EditorAfterCaching(props) {
    const { isSuccess } = useGetHiddenBusinessesQuery();
    const [isOpen, setIsOpen] = useState(false);
    if (isOpen) return <HireMeEditorScreen {...props} />;
    return isSuccess && <Button label="Open" onPress={() => setIsOpen(true)} />;
  }
  const { api } = renderEditor(EditorAfterCaching);
  await screen.findByText('Open');
  api.setHandlers({ 'GET /me/hidden-businesses': { items: [employerPage], suggestions: [] } });
  await pressControl('Open');
  await enterText('Headline', 'Tanker shifts wanted');

  await pressControl('Post card');

  await waitFor(() => expect(api.getRequests('POST /me/hire-me-cards')).toHaveLength(1));
  expect(api.getRequests('POST /me/hire-me-cards')[0].body.hiddenPageIds).toEqual(['page-1']);
});

it('keeps the id of a retried card until its values change', async () => {
  const { api } = renderEditor(HireMeEditorScreen, {
    'POST /me/hire-me-cards': buildProblem(503, 'unavailable'),
  });

  for (const headline of ['Nights', 'Nights', 'Days']) {
    await enterText('Headline', headline);
    await pressControl('Post card');
    await screen.findByText(/unavailable right now/);
  }

  const ids = api.getRequests('POST /me/hire-me-cards').map(({ body }) => body.id);
  expect(ids.map((id) => id === ids[0])).toEqual([true, true, false]);
});
