import { VerifyCodeScreen } from '@/app/auth/screens/VerifyCodeScreen';
import { WelcomeScreen } from '@/app/auth/screens/WelcomeScreen';
import type { Destination } from '@/app/auth/signInForm';
import type { FeatureRoutes, Role } from '@/app/navigation/types';

export type AuthParamList = {
  Welcome: undefined;
  VerifyCode: { destination: Destination; role: Role; retryAfterSeconds: number };
};

export const authRoutes: FeatureRoutes<AuthParamList> = {
  screens: {
    Welcome: { component: WelcomeScreen, stage: 'signedOut' },
    VerifyCode: { component: VerifyCodeScreen, stage: 'signedOut' },
  },
};
