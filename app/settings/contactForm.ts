import { z } from 'zod';

import { type Destination, normalizeContact } from '@/app/auth/signInForm';

export const contactTypes = {
  email: {
    label: 'Email address',
    addLabel: 'Add an email address',
    icon: 'email-outline',
    inputMode: 'email',
    requiredMessage: 'Enter an email address, like name@example.com.',
    benefit: 'You can then still sign in if you lose or change your number.',
  },
  phone: {
    label: 'Mobile number',
    addLabel: 'Add a mobile number',
    icon: 'phone-outline',
    inputMode: 'tel',
    requiredMessage: 'Enter your mobile number.',
    benefit: "You can then still sign in if you can't get to your email.",
  },
} as const;

/** Requires a value. The server decides whether it is valid. */
export function createContactSchema(type: keyof typeof contactTypes) {
  return z
    .object({
      contact: z.string().overwrite(normalizeContact).min(1, contactTypes[type].requiredMessage),
      country: z.string().nullable(),
    })
    .transform(({ contact, country }): Destination =>
      type === 'email'
        ? { email: contact.toLowerCase() }
        : { phone: contact, country: country ?? undefined },
    );
}

export const contactMessages = {
  contact_already_set: 'You already added one on another device. Go back to see it.',
  contact_in_use:
    'Another account signs in with these details. Delete that account first, or go back and use different ones.',
};
