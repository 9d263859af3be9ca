import type { ComponentProps, ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

type EditorLoaderProps<Data> = {
  title: string;
  query: ComponentProps<typeof QueryView<Data>>['query'];
  /** Renders the whole screen. It stays mounted if a later refetch fails. */
  children: (data: Data) => ReactNode;
};

/** Shows the loading and error states until the initial values of a form have arrived. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);

  return (
    <Screen title={title} backIcon="close">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
