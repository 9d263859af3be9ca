import { fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { TabBar } from '.';

function renderTabBar() {
  const navigation = { emit: jest.fn(() => ({ defaultPrevented: false })), navigate: jest.fn() };
  render(
    <TabBar
      state={{ index: 0, routes: ['Feed', 'Messages'].map((name) => ({ key: name, name })) }}
      descriptors={{ Messages: { options: { tabBarBadge: 2 } } }}
      navigation={navigation}
      insets={{ bottom: 0 }}
    />,
  );
  return navigation;
}

it('opens another tab with a haptic', () => {
  const navigation = renderTabBar();

  fireEvent.press(screen.getByRole('tab', { name: 'Messages, 2 unread' }));

  expect(navigation.navigate).toHaveBeenCalledWith('Messages', undefined);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('emits tabPress without navigating for the selected tab', () => {
  const navigation = renderTabBar();

  fireEvent.press(screen.getByRole('tab', { name: 'Feed', selected: true }));

  expect(navigation.emit).toHaveBeenCalledWith(expect.objectContaining({ type: 'tabPress' }));
  expect(navigation.navigate).not.toHaveBeenCalled();
});
