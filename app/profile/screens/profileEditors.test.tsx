import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { useGetOwnProfileQuery } from '@/api/generated';
import { Button } from '@/components/Button';
import { catalogueHandlers, leeds } from '@/test/builders/catalogue';
import { buildOwnLicence, buildOwnProfile } from '@/test/builders/profile';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { LicenceEditorScreen } from './LicenceEditorScreen';
import { LicenceScreen } from './LicenceScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { WorkEntryEditorScreen } from './WorkEntryEditorScreen';

const rejectedLicence = buildOwnLicence({
  status: 'rejected',
  rejectionReason: 'The photo is blurred.',
});

function renderEditor(component, params?, profile = buildOwnProfile()) {
  const handlers = {
    ...catalogueHandlers,
    'GET /me/profile': profile,
    'GET /me/licence': rejectedLicence,
    'PUT /me/profile': null,
    'PUT /me/licence': null,
    'PUT /me/work-entries/:id': null,
    'DELETE /me/work-entries/:id': null,
  };
  return renderScreen(component, { params, handlers });
}

async function chooseMonth(fieldName: RegExp, year: string, month: string) {
  await pressControl(fieldName);
  await pressControl(year, 'radio');
  await pressControl(month, 'radio');
}

async function waitForHome(navigation) {
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Home'));
}

it('saves typed and suggested languages', async () => {
  const { api, navigation } = renderEditor(ProfileEditorScreen);
  await enterText('Languages', 'Igbo');
  await pressControl('English');

  await pressControl('Save profile');

  await waitForHome(navigation);
  expect(api.getRequests('PUT /me/profile')[0].body).toMatchObject({
    languages: ['Igbo', 'English'],
    yearsExperience: 11,
  });
});

it("takes credentials in the licence's jurisdiction, not the city's", async () => {
  const profile = buildOwnProfile({ city: leeds, licenceClasses: [{ code: 'BR:E', label: 'E' }] });
  const { api, navigation } = renderEditor(ProfileEditorScreen, undefined, profile);

  await enterText('Credentials', 'MOPP');
  await pressControl('Save profile');

  await waitForHome(navigation);
  expect(api.getRequests('PUT /me/profile')[0].body).toMatchObject({ credentials: ['BR:MOPP'] });
});

it('starts from the stored profile, not from a cached one', async () => {
  function EditorAfterCaching() {
    const { isSuccess } = useGetOwnProfileQuery();
    const [isOpen, setIsOpen] = useState(false);
    if (isOpen) return <ProfileEditorScreen />;
    return isSuccess && <Button label="Open" onPress={() => setIsOpen(true)} />;
  }
  const { api } = renderEditor(EditorAfterCaching);
  await screen.findByText('Open');
  api.setHandlers({ 'GET /me/profile': buildOwnProfile({ headline: 'Tanker driver' }) });

  await pressControl('Open');

  expect(await screen.findByLabelText('Headline')).toHaveDisplayValue('Tanker driver');
});

it('refuses an end before the start', async () => {
  renderEditor(WorkEntryEditorScreen, { entryId: 'entry-1' });
  await chooseMonth(/^Ended/, '2020', 'June');

  await pressControl('Save job');

  expect(await screen.findByText("The end can't be before the start.")).toBeOnTheScreen();
});

it('clears the error of the end when the start moves before it', async () => {
  renderEditor(WorkEntryEditorScreen, { entryId: 'entry-1' });
  await chooseMonth(/^Ended/, '2020', 'June');
  await pressControl('Save job');
  await screen.findByText("The end can't be before the start.");

  await chooseMonth(/^Started/, '2019', 'June');

  expect(screen.queryByText("The end can't be before the start.")).toBeNull();
});

it('sends no end for a current job', async () => {
  const { api, navigation } = renderEditor(WorkEntryEditorScreen, { entryId: 'entry-1' });
  await pressControl('I work here now', 'checkbox');

  await pressControl('Save job');

  await waitForHome(navigation);
  expect(api.getRequests('PUT /me/work-entries/entry-1')[0].body).not.toHaveProperty('to');
});

it('deletes an edited job after one confirmation', async () => {
  const { api, navigation } = renderEditor(WorkEntryEditorScreen, { entryId: 'entry-1' });
  await enterText('Job title', 'Shunter');
  await pressControl('Delete this job');

  await pressControl('Delete');

  await waitForHome(navigation);
  expect(api.getRequests('DELETE /me/work-entries/entry-1')).toHaveLength(1);
});

it('shows why the licence was rejected', async () => {
  renderEditor(LicenceScreen);

  expect(await screen.findByText('The photo is blurred.')).toBeOnTheScreen();
});

it('resubmits a rejected licence', async () => {
  const { api, navigation } = renderEditor(LicenceEditorScreen);
  await enterText('Licence number', 'OKAFO000000AM9XZ');

  await pressControl('Resubmit licence');

  await waitForHome(navigation);
  expect(api.getRequests('PUT /me/licence')[0].body).toEqual({
    licence: { classes: ['GB:CE'], number: 'OKAFO000000AM9XZ', expiry: '2100-06-30' },
  });
});
