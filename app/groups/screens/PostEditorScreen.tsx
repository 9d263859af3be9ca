import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  useCreateGroupPostMutation,
  useGetGroupPostQuery,
  useGetJobQuery,
  useUpdateGroupPostMutation,
  type GroupPost,
} from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { createFormImage, formImageSchema, resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import type { ScreenProps } from '@/app/navigation/types';
import { EditorLoader } from '@/components/EditorLoader';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';
import { createId } from '@/utils/ids';
import { isolateName } from '@/utils/names';
import { createTextSchema } from '@/utils/validation';

import { SharedJobCard } from '../components/SharedJobCard';
import { groupMessagesByCode } from '../groupText';
import type { GroupParamList } from '../routes';

const bodyLimit = textLimits.GroupPostInput.body;

function createPostSchema(hasJob: boolean) {
  return z
    .object({ body: createTextSchema(bodyLimit), image: formImageSchema })
    .refine(({ body, image }) => hasJob || body !== '' || image !== null, {
      path: ['body'],
      message: 'Write something or add a photo.',
    });
}

export function PostEditorScreen({ route }: ScreenProps<'GroupPostEditor'>) {
  const { postId } = route.params;
  const query = useFreshResult(
    useGetGroupPostQuery(postId ? { postId } : skipToken, freshQueryOptions),
  );

  if (!postId) return <PostForm {...route.params} />;
  return (
    <EditorLoader title="Edit post" query={query}>
      {(post) => <PostForm {...route.params} post={post} />}
    </EditorLoader>
  );
}

type PostFormProps = GroupParamList['GroupPostEditor'] & { post?: GroupPost };

function PostForm({ groupId, groupName, jobId, post }: PostFormProps) {
  const navigation = useNavigation();
  const { currentData: sharedJob = post?.job } = useGetJobQuery(jobId ? { jobId } : skipToken);
  const [createPost] = useCreateGroupPostMutation();
  const [updatePost] = useUpdateGroupPostMutation();
  const [newId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(createPostSchema(Boolean(jobId ?? post?.jobId))),
    defaultValues: { body: post?.body ?? '', image: createFormImage(post?.imageUrl) },
  });
  const submission = useFormSubmit(form, {
    async onSubmit({ body, image }) {
      const groupPostInput = { body, imageId: await resolveMediaId(image) };
      if (post) return updatePost({ postId: post.id, groupPostInput }).unwrap();
      const createGroupPostRequest = { id: newId, jobId, ...groupPostInput };
      return createPost({ groupId, createGroupPostRequest }).unwrap();
    },
    onSuccess: () => navigation.goBack(),
    successMessage: post ? 'Post saved' : `Posted in ${isolateName(groupName)}`,
    messagesByCode: groupMessagesByCode,
    fieldNames: { imageId: 'image', jobId: 'body' },
  });

  return (
    <FormScreen
      title={post ? 'Edit post' : 'New post'}
      subtitle={groupName}
      control={form.control}
      submission={submission}
      submitLabel={post ? 'Save changes' : 'Post'}
    >
      <TextField
        control={form.control}
        name="body"
        label={sharedJob ? 'Your comment (optional)' : 'Your post'}
        hint="Every driver on Highbeam can read this. Employers can't."
        maxGraphemes={bodyLimit.max}
        autoFocus={!jobId}
        multiline
      />
      {sharedJob && <SharedJobCard job={sharedJob} />}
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
