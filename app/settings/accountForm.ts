import type { z } from 'zod';

import type { CurrentUser } from '@/api/generated';
import { createFormImage } from '@/app/media/formImage';
import { driverSchema } from '@/app/onboarding/onboardingForms';

/** The name, photo and city that a user of either role has. */
export const accountSchema = driverSchema.pick({ displayName: true, photo: true, city: true });

export function createAccountValues(user: CurrentUser): z.input<typeof accountSchema> {
  return {
    displayName: user.displayName,
    photo: createFormImage(user.photoUrl),
    city: user.city ?? null,
  };
}
