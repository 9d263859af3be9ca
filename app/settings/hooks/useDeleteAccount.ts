import { useState } from 'react';

import { sendRequest } from '@/api/baseQuery';
import { getErrorMessage } from '@/api/problem';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/sessionSlice';
import type { AppThunk } from '@/store/types';
import { notifyError, notifySuccess } from '@/utils/toast';

// The server closes the socket before it responds, which can sign the app out and abort a generated
// mutation. With a snapshot of the state, the response still says whether the account was deleted.
const sendDeletionRequest: AppThunk<ReturnType<typeof sendRequest>> = (dispatch, getState) => {
  const state = getState();
  return sendRequest({ url: '/me', method: 'DELETE' }, { dispatch, getState: () => state });
};

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<{ isLoading?: boolean; errorMessage?: string }>({});

  async function deleteAccount() {
    setStatus({ isLoading: true });
    const { error } = await dispatch(sendDeletionRequest);
    if (!error) {
      dispatch(signedOut());
      notifySuccess('Your account is deleted');
    } else if (error.code === 'unauthenticated') {
      notifyError(getErrorMessage(error));
    } else {
      setStatus({ errorMessage: getErrorMessage(error) });
    }
  }

  return { deleteAccount, ...status };
}
