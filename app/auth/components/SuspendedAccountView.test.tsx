import { screen } from '@testing-library/react-native';

import { SuspendedAccountView } from '@/app/auth/components/SuspendedAccountView';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

function renderView(contact: string) {
  const openUrl = jest.fn(async () => {});
  const View = () => <SuspendedAccountView reason="Spam" contact={contact} />;
  renderScreen(View, { user: null, device: { links: { openUrl } } });
  return openUrl;
}

it.each([
  ['help@example.com', 'mailto:help@example.com'],
  ['Support <help@example.com>', 'mailto:help@example.com'],
  ['https://example.com/help', 'https://example.com/help'],
])('links to the contact %s', async (contact, expectedUrl) => {
  const openUrl = renderView(contact);

  await pressControl('Contact support');

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('shows a postal address without a button', async () => {
  renderView('1 Dock Street, Leeds');

  expect(await screen.findByText('1 Dock Street, Leeds')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Contact support' })).toBeNull();
});
