import type { FeatureRoutes } from '@/app/navigation/types';

export type OnboardingParamList = Record<never, never>;

export const onboardingRoutes: FeatureRoutes<OnboardingParamList> = { screens: {} };
