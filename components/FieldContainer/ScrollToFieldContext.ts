import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

export type ScrollToField = (fieldRef: RefObject<View | null>) => void;

/** Provided by FormLayout. Elsewhere, such as in a sheet, it does nothing. */
export const ScrollToFieldContext = createContext<ScrollToField>(() => {});
