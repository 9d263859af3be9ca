import { act, screen, waitFor } from '@testing-library/react-native';

import { api as generatedApi } from '@/api/generated';
import { buildOwnCard, buildOwnProfile } from '@/test/builders/profile';
import { networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { MyProfileScreen } from './MyProfileScreen';

const url = 'https://highbeam.test/d/amara-k7m2';

function renderProfile(overrides = {}, handlers = {}) {
  return renderScreen(MyProfileScreen, {
    handlers: { 'GET /me/profile': buildOwnProfile(overrides), ...handlers },
  });
}

it('shows how many employers opened the card', async () => {
  renderProfile({ card: buildOwnCard() });

  expect(await screen.findByText('Seen by 14 employers')).toBeOnTheScreen();
});

it('opens the editor of the next step', async () => {
  const { navigation } = renderProfile({ completeness: { percent: 60, nextStep: 'work_history' } });

  await pressControl(/add your work history/);

  expect(navigation.getCurrentRoute().name).toBe('WorkEntryEditor');
});

it('creates the link only when Share is opened', async () => {
  const { api, device } = renderProfile({}, { 'PUT /me/public-link': { url } });
  await screen.findByText('Amara Okafor');
  expect(api.getRequests('PUT /me/public-link')).toHaveLength(0);

  await pressControl('Share');
  await pressControl('Share link');

  expect(device.sharing.shareLink).toHaveBeenCalledWith(expect.objectContaining({ url }));
});

it('retries a link that could not be created', async () => {
  const { api } = renderProfile({}, { 'PUT /me/public-link': networkFailure });
  await pressControl('Share');
  await screen.findByRole('button', { name: 'Retry' });
  api.setHandlers({ 'PUT /me/public-link': { url } });

  await pressControl('Retry');

  expect(await screen.findByLabelText('QR code of your link')).toBeOnTheScreen();
});

it('turns the link off without turning it on again', async () => {
  const { api } = renderProfile({ publicUrl: url }, { 'DELETE /me/public-link': null });
  await pressControl('Share');
  await pressControl('Turn this link off');
  api.setHandlers({ 'GET /me/profile': buildOwnProfile() });

  await pressControl('Turn off');

  await waitFor(() => expect(screen.queryByText('Turn this link off?')).toBeNull());
  expect(api.getRequests('PUT /me/public-link')).toHaveLength(0);
});

it('offers Turn on when a refetch finds the link off', async () => {
  const { api, store } = renderProfile({ publicUrl: url }, { 'PUT /me/public-link': { url } });
  await pressControl('Share');
  api.setHandlers({ 'GET /me/profile': buildOwnProfile() });
  await act(async () => store.dispatch(generatedApi.util.invalidateTags(['OwnProfile'])));
  await screen.findByText('Your link is off');

  await pressControl('Turn on');

  expect(await screen.findByLabelText('QR code of your link')).toBeOnTheScreen();
});

it('caches a new link when the refetch fails', async () => {
  const { api, store } = renderProfile({}, { 'PUT /me/public-link': { url } });
  await screen.findByText('Amara Okafor');
  api.setHandlers({ 'GET /me/profile': networkFailure });

  await pressControl('Share');
  await screen.findByLabelText('QR code of your link');

  const { data: profile } = generatedApi.endpoints.getOwnProfile.select()(store.getState());
  expect(profile?.publicUrl).toBe(url);
});

it('prints the CV and shares the file', async () => {
  const document = { html: '<h1>Amara Okafor</h1>', paperSize: 'a4' };
  const { device } = renderProfile({}, { 'POST /me/cv': document });

  await pressControl('Save CV');

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///Amara Okafor CV.pdf',
      mimeType: 'application/pdf',
    }),
  );
  expect(device.printing.createPdf).toHaveBeenCalledWith(expect.objectContaining(document));
});
