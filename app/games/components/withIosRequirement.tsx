import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useDevice } from '@/device/DeviceContext';

function IosUpdatePrompt() {
  const navigation = useNavigation();

  return (
    <Screen title="Games" isScrollable>
      <EmptyState
        icon="cellphone-arrow-down"
        title="Update iOS to play"
        message="Games need iOS 18.4 or later, which keeps them away from your photos and files. Look for Software Update in Settings, under General."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

/** Replaces a screen with a prompt to update iOS, on a phone that cannot isolate a game's page. */
export function withIosRequirement<Props extends object>(GameScreen: ComponentType<Props>) {
  return function GuardedGameScreen(props: Props) {
    const { canIsolateWebPages } = useDevice();
    return canIsolateWebPages() ? <GameScreen {...props} /> : <IosUpdatePrompt />;
  };
}
