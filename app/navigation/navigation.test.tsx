import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { AccessibilityInfo, Text } from 'react-native';

import { signedIn, signedOut, userUpdated } from '@/store/sessionSlice';
import { buildDriver, buildEmployer } from '@/test/builders/user';
import { renderApp } from '@/test/renderApp';

import { createLinkAction, parseLinkPath } from './deepLinks';
import { createRouteTable } from './routeTable';
import { PREFETCH_DELAY_MS } from './TabPrefetcher';

function createTextScreen(text) {
  return function TextScreen() {
    return <Text>{text}</Text>;
  };
}

function GroupScreen({ route }) {
  return <Text>group {route.params.groupId}</Text>;
}

const features = [
  {
    screens: {
      Welcome: { component: createTextScreen('welcome screen'), stage: 'signedOut' },
      DriverSteps: {
        component: createTextScreen('driver steps'),
        stage: 'onboarding',
        role: 'driver',
      },
      EmployerSteps: {
        component: createTextScreen('employer steps'),
        stage: 'onboarding',
        role: 'employer',
      },
      Call: {
        component: createTextScreen('call screen'),
        path: 'call',
        linkRefusalMessage: 'Leave the call first',
      },
      Group: {
        component: GroupScreen,
        path: 'groups/:groupId',
        role: 'driver',
        deniedMessage: 'Groups are for drivers only',
      },
    },
    tabs: {
      More: { component: createTextScreen('more screen') },
      Messages: { component: createTextScreen('messages screen'), useBadgeCount: () => 2 },
      Drivers: { component: createTextScreen('drivers screen') },
      Feed: { component: createTextScreen('feed screen') },
    },
    SignedInComponent: createTextScreen('listener'),
  },
];

function getTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel.split(',')[0]);
}

describe('stages', () => {
  it.each([
    [null, 'welcome screen'],
    [buildDriver({ isOnboarded: false }), 'driver steps'],
    [buildEmployer({ isOnboarded: false }), 'employer steps'],
    [buildDriver(), 'feed screen'],
    [buildEmployer(), 'drivers screen'],
  ])('starts user %# on the expected screen', async (user, expectedText) => {
    renderApp({ features, user });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the user that the server returns', async () => {
    const user = buildDriver({ isOnboarded: false });
    renderApp({ features, user, handlers: { 'GET /me': buildDriver() } });

    expect(await screen.findByText('feed screen')).toBeOnTheScreen();
  });

  it('unmounts signed-in components at sign-out', async () => {
    const { store } = renderApp({ features });
    await screen.findByText('listener');

    act(() => void store.dispatch(signedOut()));

    expect(await screen.findByText('welcome screen')).toBeOnTheScreen();
    expect(screen.queryByText('listener')).toBeNull();
  });
});

describe('tabs', () => {
  it("orders the role's defined tabs", async () => {
    renderApp({ features });
    await screen.findByText('feed screen');

    expect(getTabLabels()).toEqual(['Feed', 'Messages', 'More']);
  });

  it('shows the badge of a tab that was never opened', async () => {
    renderApp({ features });

    expect(await screen.findByRole('tab', { name: /Messages.*2/ })).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  it.each([
    ['highbeam://groups/7', 'group 7'],
    ['highbeam:///groups/7/', 'group 7'],
    ['https://highbeam.test/groups/7?utm_source=chat#top', 'group 7'],
    ['highbeam://more', 'more screen'],
    ['highbeam://unknown/path', "We can't open that link"],
    ['highbeam://', 'feed screen'],
    ['https://highbeam.test.example/groups/7', 'feed screen'],
  ])('resolves %s', async (url, expectedText) => {
    renderApp({ features }).openLink(url);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['highbeam://groups', 'highbeam://groups/7'])('denies %s to an employer', async (url) => {
    renderApp({ features, user: buildEmployer() }).openLink(url);

    expect(await screen.findByText('Groups are for drivers only')).toBeOnTheScreen();
    expect(screen.queryByText('group 7')).toBeNull();
  });

  it('does not cover a screen that refuses links', async () => {
    const { openLink } = renderApp({ features });
    openLink('highbeam://call');
    await screen.findByText('call screen');

    openLink('highbeam://groups/7');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Leave the call first');
    expect(screen.queryByText('group 7')).toBeNull();
  });

  it('returns to Home from a denied link', async () => {
    renderApp({ features, user: buildEmployer() }).openLink('highbeam://groups');

    fireEvent.press(await screen.findByRole('button', { name: 'Go back' }));

    expect(await screen.findByText('drivers screen')).toBeOnTheScreen();
  });

  it('keeps a link through sign-in and onboarding', async () => {
    const { store, openLink } = renderApp({ features, user: null });
    openLink('highbeam://groups/7');

    act(
      () =>
        void store.dispatch(signedIn({ token: 't', user: buildDriver({ isOnboarded: false }) })),
    );
    await screen.findByText('driver steps');
    act(() => void store.dispatch(userUpdated(buildDriver())));

    expect(await screen.findByText('group 7')).toBeOnTheScreen();
  });

  it('takes no screen param from the query of a link', () => {
    expect(parseLinkPath('highbeam://chat/7?shouldAcceptRequest=true')).toBe('chat/7');
  });

  it('returns an action for any path', () => {
    const routeTable = createRouteTable(features);
    const paths = fc.tuple(fc.constantFrom('', 'groups/', 'groups/%', 'more?'), fc.string());

    fc.assert(
      fc.property(paths, (parts) => {
        expect(createLinkAction(parts.join(''), routeTable, 'driver').type).toMatch(
          /PUSH|NAVIGATE/,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('the list of an unvisited tab', () => {
  async function renderTabs() {
    const subscription = { refetch: jest.fn(), unsubscribe: jest.fn() };
    const prefetchList = jest.fn(() => () => subscription);
    const tabs = {
      Feed: { component: createTextScreen('feed screen') },
      Jobs: { component: createTextScreen('jobs screen'), prefetchList },
    };
    renderApp({ features: [{ screens: {}, tabs }], user: buildDriver() });
    await screen.findByText('feed screen');
    return { prefetchList, subscription };
  }

  const elapseDelay = () => act(() => jest.advanceTimersByTimeAsync(PREFETCH_DELAY_MS));
  const openJobsTab = () => fireEvent.press(screen.getByRole('tab', { name: 'Jobs' }));

  it('is prefetched once', async () => {
    const { prefetchList } = await renderTabs();

    await elapseDelay();

    expect(prefetchList).toHaveBeenCalledTimes(1);
  });

  it('is not prefetched after a visit', async () => {
    const { prefetchList } = await renderTabs();

    openJobsTab();
    await elapseDelay();

    expect(prefetchList).not.toHaveBeenCalled();
  });

  it('is refreshed and released on the first visit', async () => {
    const { subscription } = await renderTabs();
    await elapseDelay();

    openJobsTab();
    await screen.findByText('jobs screen');

    expect(subscription.refetch).toHaveBeenCalledTimes(1);
    expect(subscription.unsubscribe).toHaveBeenCalledTimes(1);
  });
});
