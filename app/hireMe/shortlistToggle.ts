import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { injectSlice } from '@/store/rootReducer';
import type { AppThunk } from '@/store/types';
import { notifyError } from '@/utils/toast';

import { useCardList } from './hooks/pagedLists';

type PendingStar = { driverId: string; isShortlisted: boolean };

/** The star that the employer chose last, by driver id, until the server has stored it. */
const pendingStarSlice = createSlice({
  name: 'pendingStars',
  initialState: {} as Partial<Record<string, boolean>>,
  reducers: {
    starChosen(stars, { payload }: PayloadAction<PendingStar>) {
      stars[payload.driverId] = payload.isShortlisted;
    },
    starSettled(stars, { payload: driverId }: PayloadAction<string>) {
      delete stars[driverId];
    },
  },
});

const { starChosen, starSettled } = pendingStarSlice.actions;
export const selectPendingStars = injectSlice(pendingStarSlice);

function saveStar({ driverId, isShortlisted }: PendingStar): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { addToShortlist, removeFromShortlist } = api.endpoints;
    const endpoint = isShortlisted ? addToShortlist : removeFromShortlist;
    await dispatch(endpoint.initiate({ driverId }, { track: false })).unwrap();
    // A read that started before the write would overwrite the patches below.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));

    const setStar = (item: { isShortlisted: boolean }) => void (item.isShortlisted = isShortlisted);
    dispatch(useCardList.patchItem(({ driver }) => driver.id === driverId, setStar));
    dispatch(api.util.updateQueryData('getDriverProfile', { userId: driverId }, setStar));
  };
}

/** Shows the star at once. One request per driver runs at a time, so the last tap wins. */
export function setShortlisted(star: PendingStar): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { driverId } = star;
    const getChoice = () => selectPendingStars(getState())[driverId];
    const isSaving = getChoice() !== undefined;
    dispatch(starChosen(star));
    if (isSaving) return;

    try {
      let savedChoice: boolean | undefined;
      for (let choice = getChoice(); choice !== undefined && choice !== savedChoice;) {
        await dispatch(saveStar({ driverId, isShortlisted: choice }));
        [savedChoice, choice] = [choice, getChoice()];
      }
    } catch (error) {
      notifyError(getErrorMessage(error));
    }
    dispatch(starSettled(driverId));
  };
}
