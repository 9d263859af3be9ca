import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getDeniedMessage, isRoleAllowed } from './access';
import { HomeTabs } from './HomeTabs';
import { useRouteTable } from './routeTable';
import { AccessDenied, AccessDeniedScreen } from './screens/AccessDeniedScreen';
import { NotFoundScreen } from './screens/NotFoundScreen';
import type { SessionStage } from './types';

// Route names are data here. FeatureRoutes checks each component against its params.
const Stack = createNativeStackNavigator();

const reducedMotionOptions = { animation: 'fade' } as const;

type RootStackProps = { stage: SessionStage; userRole: string | undefined };

/** Mounts the screens of one session stage. Every screen passes the role guard here. */
export const RootStack = memo(function RootStack({ stage, userRole }: RootStackProps) {
  const motionOptions = useReducedMotion() ? reducedMotionOptions : undefined;
  const screens = useRouteTable().screens.filter(
    (screen) => screen.stage === stage && (stage === 'signedIn' || isRoleAllowed(screen, userRole)),
  );

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, ...motionOptions }}>
      {stage === 'signedIn' && <Stack.Screen name="Home" component={HomeTabs} />}
      {screens.map((screen) => {
        const deniedMessage = getDeniedMessage(screen, userRole);
        return (
          <Stack.Screen
            key={screen.name}
            name={screen.name}
            component={screen.component as ComponentType}
            options={{ ...screen.options, ...motionOptions }}
            layout={deniedMessage ? () => <AccessDenied message={deniedMessage} /> : undefined}
          />
        );
      })}
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
      <Stack.Screen name="AccessDenied" component={AccessDeniedScreen as ComponentType} />
    </Stack.Navigator>
  );
});
