import type { Dispatch } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { AxiosError, type AxiosRequestConfig, isAxiosError } from 'axios';

import { getApiUrl } from '@/config/apiUrl';
import { type ConnectivityState, serverReachabilityChanged } from '@/store/connectivitySlice';
import { type SessionState, signedOut } from '@/store/sessionSlice';

import { createAuthorizationHeaders, httpClient } from './httpClient';
import { isProblem, type Problem } from './problem';

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'baseURL' | 'method' | 'params' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  body?: unknown;
  headers?: Record<string, string | undefined>;
}

interface RequestState {
  session: SessionState;
  connectivity: ConnectivityState;
}

interface RequestContext {
  dispatch: Dispatch;
  getState: () => unknown;
  signal?: AbortSignal;
}

type RequestResult<Data> = { data: Data; error?: undefined } | { error: Problem };

const gatewayErrorStatuses = [502, 503, 504];

/** A proxy in front of a stopped server answers with its own error page. */
function hasServerAnswered({ response }: AxiosError): boolean {
  if (!response) return false;
  return isProblem(response.data) || !gatewayErrorStatuses.includes(response.status);
}

function convertToProblem({ response, code }: AxiosError, isNetworkConnected: boolean): Problem {
  if (!response) {
    if (!isNetworkConnected) return { code: 'offline' };
    return { code: code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error' };
  }
  const { status, data } = response;
  if (isProblem(data)) return { status, code: data.code, errors: data.errors, params: data.params };
  return { status, code: gatewayErrorStatuses.includes(status) ? 'unavailable' : 'internal' };
}

/** Sends one request as the current user, and records whether the server answered. */
export async function sendRequest<Data>(
  { body, headers, ...options }: RequestOptions,
  { dispatch, getState, signal }: RequestContext,
): Promise<RequestResult<Data>> {
  const getRequestState = () => getState() as RequestState;
  const { token } = getRequestState().session;

  const outcome = await httpClient
    .request<Data>({
      ...options,
      baseURL: options.baseURL ?? getApiUrl(),
      data: body,
      headers: { ...headers, ...createAuthorizationHeaders(token) },
      signal,
    })
    .catch((error: unknown) => {
      if (isAxiosError(error)) return error;
      throw error;
    });

  // A response to an ended session must neither reach nor sign out the next account.
  const { session, connectivity } = getRequestState();
  if (signal?.aborted || (token !== null && session.token !== token)) {
    return { error: { code: 'cancelled' } };
  }

  const isReachable = !isAxiosError(outcome) || hasServerAnswered(outcome);
  if (isReachable !== connectivity.isServerReachable) {
    dispatch(serverReachabilityChanged(isReachable));
  }
  if (!isAxiosError(outcome)) return { data: outcome.data };

  if (outcome.response?.status === 401 && token !== null) dispatch(signedOut());
  return { error: convertToProblem(outcome, connectivity.isNetworkConnected) };
}

/** A DELETE that finds nothing succeeds: on a retry, the first attempt has removed the resource. */
export const baseQuery: BaseQueryFn<RequestOptions, unknown, Problem> = async (
  options,
  context,
) => {
  const result = await sendRequest(options, context);
  const isAlreadyDeleted = options.method === 'DELETE' && result.error?.status === 404;
  return isAlreadyDeleted ? { data: null } : result;
};
