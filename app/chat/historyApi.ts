import { original } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { sendRequest } from '@/api/baseQuery';
import type { ChatMessage, MessageHistory } from '@/api/generated';
import type { Problem } from '@/api/problem';
import type { AppDispatch, AppThunk, RootState } from '@/store/types';

import { findContiguousEnd, hasSequenceGap, mergeHistory } from './history';

const pageSize = 30;
const backfillPageSize = 100;
/** How many messages of a closed chat stay cached for offline reading. */
const retainedMessageCount = 50;

type PageResult = { data: MessageHistory; error?: undefined } | { error: Problem };

function fetchPage(userId: string, limit: number, before?: number): AppThunk<Promise<PageResult>> {
  return (dispatch, getState) =>
    sendRequest<MessageHistory>(
      { url: `/conversations/${encodeURIComponent(userId)}/messages`, params: { limit, before } },
      { dispatch, getState },
    );
}

/** Fetches the latest page, then earlier ones until they join the cached messages. */
function fetchMissedMessages(userId: string): AppThunk<Promise<PageResult>> {
  return async (dispatch, getState) => {
    const cachedEnd = findContiguousEnd(selectHistory(getState(), userId)?.messages ?? []);
    let history: MessageHistory = { messages: [], peerReadSequence: 0 };
    let before: number | undefined;
    do {
      const page = await dispatch(fetchPage(userId, before ? backfillPageSize : pageSize, before));
      if (page.error) return page;
      history = mergeHistory(history, page.data);
      before = page.data.messages.at(0)?.sequence;
    } while (cachedEnd > 0 && before !== undefined && before > cachedEnd + 1);
    return { data: history };
  };
}

/** One cache entry per chat, keyed by the other user. Pages, acks and events all merge into it. */
const historyApi = baseApi.injectEndpoints({
  // Fast Refresh evaluates this module again.
  overrideExisting: true,
  endpoints: (build) => ({
    getMessageHistory: build.query<MessageHistory, string>({
      queryFn: (userId, { dispatch }) => (dispatch as AppDispatch)(fetchMissedMessages(userId)),
      merge: (cached, fetched) => mergeHistory(original(cached) ?? cached, fetched),
      // Sharing compares by index, which would copy every message when a page is prepended.
      structuralSharing: false,
    }),
  }),
});

const endpoint = historyApi.endpoints.getMessageHistory;

export const { useGetMessageHistoryQuery } = historyApi;

function selectHistory(state: RootState, userId: string): MessageHistory | undefined {
  return endpoint.select(userId)(state).data;
}

function updateHistory(userId: string, update: (history: MessageHistory) => MessageHistory) {
  return historyApi.util.updateQueryData('getMessageHistory', userId, (draft) =>
    update(original(draft) ?? draft),
  );
}

/** Fetches what the cache lacks, with a request that starts after this call. */
export function backfillHistory(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A running request may have read the database before the caller's message was stored.
    await dispatch(historyApi.util.getRunningQueryThunk('getMessageHistory', userId));
    await dispatch(endpoint.initiate(userId, { subscribe: false, forceRefetch: true }));
  };
}

/** Adds a message from an ack or an event to a chat that is cached or loading. */
export function insertMessage(userId: string, message: ChatMessage): AppThunk {
  return (dispatch, getState) => {
    if (endpoint.select(userId)(getState()).isUninitialized) return;
    const incoming = { messages: [message], peerReadSequence: 0 };
    dispatch(updateHistory(userId, (history) => mergeHistory(history, incoming)));
    const history = selectHistory(getState(), userId);
    if (!history || hasSequenceGap(history.messages)) void dispatch(backfillHistory(userId));
  };
}

/** Replaces the cached copy of a message, if there is one. */
export function replaceMessage(userId: string, message: ChatMessage) {
  return updateHistory(userId, (history) => ({
    ...history,
    messages: history.messages.map((cached) => (cached.id === message.id ? message : cached)),
  }));
}

export function recordPeerRead(userId: string, peerReadSequence: number) {
  return updateHistory(userId, (history) =>
    mergeHistory(history, { messages: [], peerReadSequence }),
  );
}

/** Prepends the page before sequence number `before`, and resolves with whether that succeeded. */
export function fetchEarlierMessages(userId: string, before: number): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const page = await dispatch(fetchPage(userId, pageSize, before));
    if (page.error) return false;
    dispatch(updateHistory(userId, (history) => mergeHistory(history, page.data)));
    return true;
  };
}

export function trimHistory(userId: string) {
  return updateHistory(userId, (history) => ({
    ...history,
    messages: history.messages.slice(-retainedMessageCount),
  }));
}
