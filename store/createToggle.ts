import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { getErrorMessage } from '@/api/problem';
import { notifyError } from '@/utils/toast';

import { injectSlice } from './rootReducer';
import type { AppDispatch, AppThunk, RootState } from './types';

type ToggleValue = { id: string; isOn: boolean };

type ToggleDefinition = {
  /** The name of the toggle's slice. */
  name: string;
  /** Stores `value` on the server, and rejects on failure. */
  sendRequest: (value: ToggleValue, dispatch: AppDispatch) => Promise<unknown>;
  /** Writes the stored `value` to every cached response that shows it. */
  updateCache: (value: ToggleValue, dispatch: AppDispatch) => void;
};

export type Toggle = {
  /** Returns the value that the user chose last for `id`, until the server has answered. */
  selectPendingValue: (state: RootState, id: string) => boolean | undefined;
  setValue: (value: ToggleValue) => AppThunk<Promise<void>>;
};

/**
 * Defines an optimistic on/off value, such as a star. One request per id runs at a time, so the
 * last tap wins, and a failure restores the last stored value. Call it at module level.
 */
export function createToggle({ name, sendRequest, updateCache }: ToggleDefinition): Toggle {
  const slice = createSlice({
    name,
    initialState: {} as Partial<Record<string, boolean>>,
    reducers: {
      valueChosen(values, { payload }: PayloadAction<ToggleValue>) {
        values[payload.id] = payload.isOn;
      },
      valueSettled(values, { payload: id }: PayloadAction<string>) {
        delete values[id];
      },
    },
  });
  const selectPendingValues = injectSlice(slice);
  const selectPendingValue = (state: RootState, id: string) => selectPendingValues(state)[id];

  async function saveValue(value: ToggleValue, dispatch: AppDispatch) {
    await sendRequest(value, dispatch);
    // A read that started before the write would overwrite the updated cache.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    updateCache(value, dispatch);
  }

  function setValue({ id, isOn }: ToggleValue): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
      const isSaving = selectPendingValue(getState(), id) !== undefined;
      dispatch(slice.actions.valueChosen({ id, isOn }));
      if (isSaving) return;

      try {
        let storedValue: boolean | undefined;
        let pendingValue: boolean | undefined = isOn;
        while (pendingValue !== undefined && pendingValue !== storedValue) {
          await saveValue({ id, isOn: pendingValue }, dispatch);
          storedValue = pendingValue;
          pendingValue = selectPendingValue(getState(), id);
        }
      } catch (error) {
        notifyError(getErrorMessage(error));
      }
      dispatch(slice.actions.valueSettled(id));
    };
  }

  return { selectPendingValue, setValue };
}
