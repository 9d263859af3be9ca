import { skipToken } from '@reduxjs/toolkit/query';

import { useGetBusinessPageQuery } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { PageForm } from '../components/PageForm';

export function PageEditorScreen({ route }: ScreenProps<'PageEditor'>) {
  const pageId = route.params?.pageId;
  const query = useGetBusinessPageQuery(pageId ? { pageId } : skipToken);

  if (!pageId || query.currentData) return <PageForm page={query.currentData} />;

  return (
    <Screen title="Edit page" backIcon="close">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
