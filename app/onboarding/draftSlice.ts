import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FormImage } from '@/app/media/formImage';
import type { DriverValues, EmployerValues } from '@/app/onboarding/onboardingForms';
import { injectSlice } from '@/store/rootReducer';

export type OnboardingDraft = {
  stepIndex: number;
  driver?: DriverValues;
  employer?: EmployerValues;
};

const initialState: OnboardingDraft = { stepIndex: 0 };

/** The unfinished onboarding form, which is stored so that it survives a restart. */
const draftSlice = createSlice({
  name: 'onboardingDraft',
  initialState,
  reducers: {
    draftChanged: (draft, { payload }: PayloadAction<Partial<OnboardingDraft>>) => ({
      ...draft,
      ...payload,
    }),
    draftCleared: () => initialState,
  },
});

export const { draftChanged, draftCleared } = draftSlice.actions;
export const selectDraft = injectSlice(draftSlice, { isPersisted: true });

function keepUploadedImage(image: FormImage | null): FormImage | null {
  return image?.id ? image : null;
}

/** Leaves out the licence number, because the draft's storage is not encrypted. */
export function createDriverDraft({ photo, licence, ...values }: DriverValues) {
  const storedLicence = { ...licence, number: '', photo: keepUploadedImage(licence.photo) };
  return { driver: { ...values, photo: keepUploadedImage(photo), licence: storedLicence } };
}

export function createEmployerDraft({ logo, ...values }: EmployerValues) {
  return { employer: { ...values, logo: keepUploadedImage(logo) } };
}
