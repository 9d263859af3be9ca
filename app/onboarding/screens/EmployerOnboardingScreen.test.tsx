import { screen, waitFor } from '@testing-library/react-native';

import { selectDraft } from '@/app/onboarding/draftSlice';
import { EmployerOnboardingScreen } from '@/app/onboarding/screens/EmployerOnboardingScreen';
import { catalogueHandlers, leeds } from '@/test/builders/catalogue';
import { buildEmployer } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

const ROUTE = 'POST /onboarding/employer';

function renderOnboarding() {
  return renderScreen(EmployerOnboardingScreen, {
    user: buildEmployer({ displayName: '', city: undefined, isOnboarded: false }),
    handlers: { ...catalogueHandlers, [ROUTE]: buildEmployer() },
  });
}

async function enterBusiness() {
  await enterText('Your name', 'Helen Marsh');
  await enterText('Company name', 'Pennine Freight');
  await pressControl('Type of business');
  await pressControl('Logistics', 'radio');
  await pressControl('Continue');
  await pressControl('City');
  await pressControl(/Leeds/);
}

it('creates the first business page', async () => {
  const { api, store } = renderOnboarding();
  await enterBusiness();

  await pressControl(/I accept/, 'checkbox');
  await pressControl('Finish');

  await waitFor(() => expect(store.getState().session.user.isOnboarded).toBe(true));
  expect(api.getRequests(ROUTE)[0].body).toEqual({
    displayName: 'Helen Marsh',
    companyName: 'Pennine Freight',
    category: 'logistics',
    cityId: leeds.id,
    hasAcceptedTerms: true,
  });
});

it('requires the terms', async () => {
  renderOnboarding();
  await enterBusiness();

  await pressControl('Finish');

  expect(screen.getByText('Accept the Terms to finish.')).toBeOnTheScreen();
});

it('clears the city when the country changes', async () => {
  renderOnboarding();
  await enterBusiness();

  await pressControl(/^Country/);
  await pressControl('Brazil', 'radio');

  expect(screen.getByText('Choose a city')).toBeOnTheScreen();
});

it('removes the draft on sign-out', async () => {
  const { store } = renderOnboarding();
  await enterBusiness();

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(store.getState().session.token).toBeNull();
  expect(selectDraft(store.getState()).employer).toBeUndefined();
});
