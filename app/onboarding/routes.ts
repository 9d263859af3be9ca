import type { FeatureRoutes } from '@/app/navigation/types';
import { DriverOnboardingScreen } from '@/app/onboarding/screens/DriverOnboardingScreen';
import { EmployerOnboardingScreen } from '@/app/onboarding/screens/EmployerOnboardingScreen';

export type OnboardingParamList = { DriverOnboarding: undefined; EmployerOnboarding: undefined };

export const onboardingRoutes: FeatureRoutes<OnboardingParamList> = {
  screens: {
    DriverOnboarding: { component: DriverOnboardingScreen, stage: 'onboarding', role: 'driver' },
    EmployerOnboarding: {
      component: EmployerOnboardingScreen,
      stage: 'onboarding',
      role: 'employer',
    },
  },
};
