import { act, screen, waitFor } from '@testing-library/react-native';

import { draftChanged, selectDraft } from '@/app/onboarding/draftSlice';
import { DriverOnboardingScreen } from '@/app/onboarding/screens/DriverOnboardingScreen';
import { useAppSelector } from '@/store/hooks';
import { catalogueHandlers, leeds } from '@/test/builders/catalogue';
import { buildDriver } from '@/test/builders/user';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

const ROUTE = 'POST /onboarding/driver';

function renderOnboarding(response = buildDriver(), component = DriverOnboardingScreen) {
  return renderScreen(component, {
    user: buildDriver({ displayName: '', city: undefined, isOnboarded: false }),
    handlers: { ...catalogueHandlers, [ROUTE]: response },
  });
}

async function completeNameStep() {
  await enterText('Your name', ' Amara Okafor ');
  await enterText('Years of experience', '12');
  await pressControl('Continue');
}

async function completeCityStep(cityName = /Leeds/) {
  await pressControl('City');
  await pressControl(cityName);
  await pressControl('Continue');
}

async function finishWithLicence(expiry = '2099-01-31') {
  await enterText('Licence number', 'OKAFO123');
  await pressControl('Expiry date');
  await enterText('Date', expiry);
  await pressControl(/I accept/, 'checkbox');
  await pressControl('Finish');
}

async function chooseBritishClass() {
  await pressControl('Licence classes');
  await pressControl(/C\+E/, 'checkbox');
  await pressControl('Done');
}

async function completeOnboarding(expiry?) {
  await completeNameStep();
  await completeCityStep();
  await chooseBritishClass();
  await finishWithLicence(expiry);
}

it('sends the three steps as one request', async () => {
  const { api, store } = renderOnboarding();

  await completeOnboarding();

  await waitFor(() => expect(store.getState().session.user.isOnboarded).toBe(true));
  expect(api.getRequests(ROUTE)[0].body).toEqual({
    displayName: 'Amara Okafor',
    yearsExperience: 12,
    cityId: leeds.id,
    licence: { classes: ['GB:CE'], number: 'OKAFO123', expiry: '2099-01-31' },
    hasAcceptedTerms: true,
  });
});

it('cannot finish without a licence', async () => {
  const { api } = renderOnboarding();
  await completeNameStep();
  await completeCityStep();

  await pressControl('Finish');

  expect(await screen.findByText('Add at least one licence class.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your licence number.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the expiry date.')).toBeOnTheScreen();
  expect(api.getRequests(ROUTE)).toEqual([]);
});

it('refuses an expired licence', async () => {
  renderOnboarding();

  await completeOnboarding('2020-01-31');

  expect(screen.getByText(/must still be valid/)).toBeOnTheScreen();
});

it('stays on the first step when the years of experience are out of range', async () => {
  renderOnboarding();
  await enterText('Your name', 'Amara');
  await enterText('Years of experience', '2014');

  await pressControl('Continue');

  expect(screen.getByText('Enter a whole number from 0 to 70.')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('removes the error of a step once its field is corrected', async () => {
  renderOnboarding();
  await pressControl('Continue');
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();

  await enterText('Your name', 'Amara');

  expect(screen.queryByText('Enter your name.')).toBeNull();
});

it('takes typed classes in a country outside the catalogue', async () => {
  const { api } = renderOnboarding();
  await completeNameStep();
  await pressControl(/^Country/);
  await pressControl('Brazil', 'radio');
  await completeCityStep(/São Paulo/);

  await enterText('Licence classes', 'D, E,');
  await finishWithLicence();

  await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(1));
  expect(api.getRequests(ROUTE)[0].body.licence.classes).toEqual(['BR:D', 'BR:E']);
});

it('replaces the classes when the licence was issued in another country', async () => {
  const { api } = renderOnboarding();
  await completeNameStep();
  await completeCityStep();
  await chooseBritishClass();

  await pressControl('Issued in: United Kingdom');
  await pressControl('Brazil', 'radio');
  expect(await screen.findByLabelText('Licence classes')).toHaveDisplayValue('');
  await enterText('Licence classes', 'E');
  await finishWithLicence();

  await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(1));
  expect(api.getRequests(ROUTE)[0].body).toMatchObject({
    cityId: leeds.id,
    licence: { classes: ['BR:E'] },
  });
});

it('returns to the step whose field the server refused', async () => {
  renderOnboarding(
    buildProblem(422, 'validation_failed', [{ field: 'displayName', code: 'too_long' }]),
  );

  await completeOnboarding();

  expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('stores a draft without the licence number', async () => {
  const { store } = renderOnboarding();
  await completeNameStep();
  await completeCityStep();

  await enterText('Licence number', 'OKAFO123');

  expect(selectDraft(store.getState())).toMatchObject({
    stepIndex: 2,
    driver: { city: leeds, licence: { number: '' } },
  });
});

it('finishes a stored draft that has no yearsExperience', async () => {
  function ScreenAfterRehydration() {
    return (
      useAppSelector((state) => selectDraft(state).stepIndex > 0) && <DriverOnboardingScreen />
    );
  }
  const { api, store } = renderOnboarding(buildDriver(), ScreenAfterRehydration);
  const driver = {
    displayName: 'Amara Okafor',
    photo: null,
    country: 'GB',
    city: leeds,
    licence: { classes: ['GB:CE'], number: '', expiry: null, photo: null },
    hasAcceptedTerms: false,
  };
  act(() => void store.dispatch(draftChanged({ stepIndex: 2, driver })));

  await finishWithLicence();

  await waitFor(() => expect(store.getState().session.user.isOnboarded).toBe(true));
  expect(api.getRequests(ROUTE)[0].body).not.toHaveProperty('yearsExperience');
});
