import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { DeviceServices } from '@/device/DeviceServices';

import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, DeviceServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, DeviceServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, DeviceServices>;
