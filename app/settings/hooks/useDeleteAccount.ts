import { useEffect, useRef, useState } from 'react';

import { sendRequest } from '@/api/baseQuery';
import { getErrorMessage } from '@/api/problem';
import { useAppDispatch } from '@/store/hooks';
import { selectToken, signedOut } from '@/store/sessionSlice';
import type { AppThunk } from '@/store/types';
import { notifyError, notifySuccess } from '@/utils/toast';

// The server closes the socket before it responds, which can sign the app out and abort a generated
// mutation. With a snapshot of the state, the response still says whether the account was deleted.
const sendDeletionRequest: AppThunk<ReturnType<typeof sendRequest>> = (dispatch, getState) => {
  const state = getState();
  return sendRequest({ url: '/me', method: 'DELETE' }, { dispatch, getState: () => state });
};

const noResponseMessage =
  "We couldn't confirm that your account was deleted. Check your connection and try again.";

// A deleted account and a revoked session both get a 401, so a sign-out does not prove the deletion.
const signedOutMessage =
  "You're signed out, but we couldn't confirm the deletion. Sign in to check: if it worked, you'll start a new account.";

const checkIsSignedOut: AppThunk<boolean> = (_dispatch, getState) => !selectToken(getState());

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<{ isLoading?: boolean; errorMessage?: string }>({});
  const hasFailedRef = useRef(false);

  // The socket can sign the app out after the request has failed, which unmounts the screen.
  useEffect(() => {
    return () => {
      if (hasFailedRef.current && dispatch(checkIsSignedOut)) notifyError(signedOutMessage);
    };
  }, [dispatch]);

  async function deleteAccount() {
    hasFailedRef.current = false;
    setStatus({ isLoading: true });
    const { error } = await dispatch(sendDeletionRequest);
    if (!error) {
      dispatch(signedOut());
      notifySuccess('Your account is deleted');
    } else if (dispatch(checkIsSignedOut)) {
      notifyError(signedOutMessage);
    } else {
      hasFailedRef.current = true;
      setStatus({ errorMessage: error.status ? getErrorMessage(error) : noResponseMessage });
    }
  }

  return { deleteAccount, ...status };
}
