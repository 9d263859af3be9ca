import { screen, waitFor } from '@testing-library/react-native';

import { NewTicketScreen } from '@/app/support/screens/NewTicketScreen';
import { SupportScreen } from '@/app/support/screens/SupportScreen';
import { TicketScreen } from '@/app/support/screens/TicketScreen';
import { buildTicket } from '@/test/builders/support';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

const ticket = buildTicket();

describe('the ticket list', () => {
  it.each([
    [{}, 'Waiting for support'],
    [{ isAnswered: true }, 'Support replied'],
    [{ isAnswered: true, status: 'closed' }, 'Closed'],
  ])('labels a ticket with %j as "%s"', async (overrides, expectedLabel) => {
    renderScreen(SupportScreen, {
      handlers: { 'GET /support/tickets': { items: [buildTicket(overrides)] } },
    });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('invites a first message when it is empty', async () => {
    renderScreen(SupportScreen, { handlers: { 'GET /support/tickets': { items: [] } } });

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });
});

describe('a new ticket', () => {
  async function sendTicket(category: string, response = ticket) {
    const view = renderScreen(NewTicketScreen, { handlers: { 'POST /support/tickets': response } });
    await pressControl(category, 'radio');
    await enterText('Message', 'The app froze');
    await pressControl('Send message');
    return view;
  }

  it('opens after it is sent', async () => {
    const { navigation } = await sendTicket('Bug');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Ticket',
        params: { ticketId: ticket.id },
      }),
    );
  });

  it.each([
    ['Bug', true],
    ['Feedback', false],
  ])('in the category %s has device details: %s', async (category, hasDeviceInfo) => {
    const { api, navigation } = await sendTicket(category);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Ticket'));
    expect(Boolean(api.getRequests('POST /support/tickets')[0].body.deviceInfo)).toBe(
      hasDeviceInfo,
    );
  });

  it('keeps the message when the server refuses it', async () => {
    await sendTicket('Bug', buildProblem(429, 'rate_limited'));

    expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The app froze');
  });

  it('gets a new id if it is edited after a lost response', async () => {
    const { api } = await sendTicket('Bug', networkFailure);

    await enterText('Message', 'The app froze in a call');
    await pressControl('Send message');

    const [first, second] = api.getRequests('POST /support/tickets');
    expect(second.body.id).not.toBe(first.body.id);
  });
});

describe('a ticket', () => {
  function renderTicket(response = ticket) {
    return renderScreen(TicketScreen, {
      params: { ticketId: ticket.id },
      handlers: { 'GET /support/tickets/:id': response, 'POST /support/tickets/:id/replies': {} },
    });
  }

  it('gives each reply its own id', async () => {
    const { api } = renderTicket();

    for (const body of ['It froze again', 'And again']) {
      await pressControl('Reply');
      await enterText('Your reply', body);
      await pressControl('Send reply');
      await waitFor(() => expect(screen.queryByText('Reply to support')).toBeNull());
    }

    const [first, second] = api.getRequests('POST /support/tickets/:id/replies');
    expect(second.body.body).toBe('And again');
    expect(second.body.id).not.toBe(first.body.id);
  });

  it('sends a repeated reply as a new one', async () => {
    const { api } = renderTicket();

    for (const body of ['Any news?', 'Any news?']) {
      await pressControl('Reply');
      await enterText('Your reply', body);
      await pressControl('Send reply');
      await waitFor(() => expect(screen.queryByText('Reply to support')).toBeNull());
    }

    const [first, second] = api.getRequests('POST /support/tickets/:id/replies');
    expect(second.body.id).not.toBe(first.body.id);
  });

  it('gives a reply a new id if it is edited after a lost response', async () => {
    const { api } = renderTicket();
    api.setHandlers({ 'POST /support/tickets/:id/replies': networkFailure });
    await pressControl('Reply');

    for (const body of ['It froze', 'It froze twice']) {
      await enterText('Your reply', body);
      await pressControl('Send reply');
    }

    const [first, second] = api.getRequests('POST /support/tickets/:id/replies');
    expect(second.body.id).not.toBe(first.body.id);
  });

  it('offers no reply when it is not found', async () => {
    renderTicket(buildProblem(404, 'not_found'));

    expect(await screen.findByText("We can't find this request")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  });
});
