import { skipToken } from '@reduxjs/toolkit/query';

import { useGetBusinessPageQuery } from '@/api/generated';
import type { ScreenProps } from '@/app/navigation/types';
import { EditorLoader } from '@/components/EditorLoader';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';

import { PageForm } from '../components/PageForm';

export function PageEditorScreen({ route }: ScreenProps<'PageEditor'>) {
  const pageId = route.params?.pageId;
  const query = useFreshResult(
    useGetBusinessPageQuery(pageId ? { pageId } : skipToken, freshQueryOptions),
  );

  if (!pageId) return <PageForm />;

  return (
    <EditorLoader title="Edit page" query={query}>
      {(page) => <PageForm page={page} />}
    </EditorLoader>
  );
}
