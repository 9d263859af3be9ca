import { screen } from '@testing-library/react-native';

import { GeneralReportScreen } from '@/app/support/screens/GeneralReportScreen';
import { ReportScreen } from '@/app/support/screens/ReportScreen';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

const target = { targetType: 'job', targetId: 'job-1' };

function renderReport(response = {}, options = {}) {
  return renderScreen(ReportScreen, {
    params: target,
    handlers: { 'POST /reports': response },
    ...options,
  });
}

async function sendReport(reason: RegExp) {
  await pressControl(reason, 'radio');
  await pressControl('Send report');
}

it('sends the target and the reason, then thanks the user', async () => {
  const { api } = renderReport();

  await sendReport(/Scam or fake job/);

  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  expect(api.getRequests('POST /reports')[0].body).toMatchObject({ ...target, reason: 'scam' });
});

it('asks for a reason', async () => {
  renderReport();

  await pressControl('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('asks for details when the reason is "Something else"', async () => {
  renderReport();

  await sendReport(/Something else/);

  expect(await screen.findByText('Tell us what happened.')).toBeOnTheScreen();
});

it('says that the content is already reported', async () => {
  renderReport(buildProblem(409, 'already_reported'));

  await sendReport(/Spam/);

  expect(await screen.findByText(/already reported this/)).toBeOnTheScreen();
});

it('retries with the same id and details', async () => {
  const { api } = renderReport(networkFailure);
  await enterText('More details', 'They asked for a fee');
  await sendReport(/Spam/);
  api.setHandlers({ 'POST /reports': {} });

  await pressControl('Retry');

  await screen.findByText('Thanks for telling us');
  const [first, second] = api.getRequests('POST /reports');
  expect(second.body).toEqual(first.body);
});

it('uses a new id for a report that is edited after a lost response', async () => {
  const { api } = renderReport(networkFailure);
  await sendReport(/Spam/);

  await sendReport(/Scam or fake job/);

  const [first, second] = api.getRequests('POST /reports');
  expect(second.body.id).not.toBe(first.body.id);
});

it('says how much of a chat the team will see', async () => {
  renderReport({}, { params: { targetType: 'message', targetId: 'message-1' } });

  expect(await screen.findByText(/this message and the five before it/)).toBeOnTheScreen();
});

it('sends a description when it is opened from More', async () => {
  const { api } = renderScreen(GeneralReportScreen, { handlers: { 'POST /reports': {} } });
  await enterText('What happened, and who was involved?', ' A recruiter asked for a fee ');

  await sendReport(/Scam or fake job/);

  await screen.findByText('Thanks for telling us');
  expect(api.getRequests('POST /reports')[0].body).toMatchObject({
    targetType: 'other',
    details: 'A recruiter asked for a fee',
  });
});
