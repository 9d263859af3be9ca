import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';

import { useGetCurrentUserQuery } from '@/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';

import { RootStack } from './RootStack';
import { useRouteTable } from './routeTable';
import type { SessionStage, StackParamList } from './types';
import { useLinkSubscription, usePendingLink } from './useDeepLinks';
import { useNavigationTheme } from './useNavigationTheme';

function getSessionStage(user: { isOnboarded: boolean } | null): SessionStage {
  if (!user) return 'signedOut';
  return user.isOnboarded ? 'signedIn' : 'onboarding';
}

function StageNavigation({ stage, userRole }: { stage: SessionStage; userRole?: string }) {
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const theme = useNavigationTheme();
  const routeTable = useRouteTable();
  const [isReady, setIsReady] = useState(false);
  const isHomeMounted = isReady && stage === 'signedIn';
  usePendingLink(navigationRef, routeTable, isHomeMounted);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <RootStack stage={stage} userRole={userRole} />
        {isHomeMounted &&
          routeTable.signedInComponents.map((Component, index) => <Component key={index} />)}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

export function AppNavigation() {
  // Selecting the whole user would render every navigator again after each refetch.
  const stage = useAppSelector((state) => getSessionStage(selectUser(state)));
  const userRole = useAppSelector((state) => selectUser(state)?.role);
  useLinkSubscription();
  // The subscription refetches the user, and a store listener copies each response to the session.
  useGetCurrentUserQuery(undefined, { skip: stage === 'signedOut', selectFromResult: () => ({}) });

  // The key discards the previous stage's history, open sheets and screen state.
  return <StageNavigation key={stage} stage={stage} userRole={userRole} />;
}
