import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  useCreateNewsPostMutation,
  useGetBusinessPageQuery,
  useUpdateNewsPostMutation,
  type NewsPostInput,
} from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { createFormImage, formImageSchema, resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { getImageUrl } from '@/app/media/imageUrl';
import type { ScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAppDispatch } from '@/store/hooks';
import { createId } from '@/utils/ids';
import { createTextSchema } from '@/utils/validation';

import { useNewsList } from '../hooks/useNewsList';

const bodyLimit = textLimits.NewsPostInput.body;

const newsSchema = z.object({
  body: createTextSchema(bodyLimit, 'Write your news.'),
  image: formImageSchema,
});

export function NewsEditorScreen({ route, navigation }: ScreenProps<'NewsEditor'>) {
  const { pageId, post } = route.params;
  const page = useGetBusinessPageQuery({ pageId }).currentData;
  const dispatch = useAppDispatch();
  const [newPostId] = useState(createId);
  const [createPost] = useCreateNewsPostMutation();
  const [updatePost] = useUpdateNewsPostMutation();

  const form = useForm({
    resolver: zodResolver(newsSchema),
    defaultValues: { body: post?.body ?? '', image: createFormImage(post?.imageUrl) },
  });

  async function saveEdit(postId: string, newsPostInput: NewsPostInput) {
    await updatePost({ postId, newsPostInput }).unwrap();
    // If the refetch fails, the next edit would start from the old post and overwrite this one.
    const { body, imageId } = newsPostInput;
    const saved = { body, imageUrl: imageId && getImageUrl(imageId), isEdited: true };
    dispatch(
      useNewsList.patchItem(
        ({ id }) => id === postId,
        (item) => void Object.assign(item, saved),
      ),
    );
  }

  const submission = useFormSubmit(form, {
    onSubmit: async ({ body, image }) => {
      const input = { body, imageId: await resolveMediaId(image) };
      await (post
        ? saveEdit(post.id, input)
        : createPost({ pageId, createNewsPostRequest: { id: newPostId, ...input } }).unwrap());
    },
    onSuccess: () => navigation.popTo('BusinessPage', { pageId }),
    successMessage: post ? 'Post saved' : 'News posted',
    fieldNames: { imageId: 'image' },
  });

  return (
    <FormScreen
      title={post ? 'Edit post' : 'Post news'}
      subtitle={page?.name}
      control={form.control}
      submission={submission}
      submitLabel={post ? 'Save post' : 'Post'}
    >
      <TextField
        control={form.control}
        name="body"
        label="Your news"
        placeholder="New vehicles, a pay rise, an open day…"
        hint="It shows on your public page and in your followers' Feeds."
        maxGraphemes={bodyLimit.max}
        multiline
      />
      <ImageField
        control={form.control}
        name="image"
        label="Photo"
        purpose="post"
        hint="Optional"
      />
    </FormScreen>
  );
}
