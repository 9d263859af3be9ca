import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  type BusinessCategory,
  type BusinessPageDetail,
  type City,
  useCreateBusinessPageMutation,
  useUpdateBusinessPageMutation,
} from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { CityField } from '@/app/city/CityField';
import { createFormImage, formImageSchema, resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { FormScreen } from '@/components/FormScreen';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { businessCategoryOptions } from '@/constants/labels';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { createId } from '@/utils/ids';
import { createSelectionSchema, createTextSchema } from '@/utils/validation';

const limits = textLimits.BusinessPageInput;

const pageSchema = z.object({
  logo: formImageSchema,
  name: createTextSchema(limits.name, 'Enter the name of your business.'),
  category: createSelectionSchema<BusinessCategory>('Choose a type of business.'),
  city: createSelectionSchema<City>('Choose a city.'),
  website: createTextSchema(limits.website),
  description: createTextSchema(limits.description),
});

const messagesByCode = {
  invalid_website: 'Enter a web address, such as www.example.com.',
  page_limit: "You've reached the most pages you can have. Delete one to add another.",
};

/** Edits `page`, or creates a page if there is none. */
export function PageForm({ page }: { page?: BusinessPageDetail }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [newPageId] = useState(createId);
  const [createPage] = useCreateBusinessPageMutation();
  const [updatePage] = useUpdateBusinessPageMutation();

  const form = useForm({
    resolver: zodResolver(pageSchema),
    defaultValues: {
      logo: createFormImage(page?.logoUrl),
      name: page?.name ?? '',
      category: page?.category ?? null,
      city: page?.city ?? user.city ?? null,
      website: page?.website ?? '',
      description: page?.description ?? '',
    },
  });

  const submission = useFormSubmit(form, {
    onSubmit: async ({ logo, city, ...fields }) => {
      const input = { ...fields, cityId: city.id, logoId: await resolveMediaId(logo) };
      return page
        ? updatePage({ pageId: page.id, businessPageInput: input }).unwrap()
        : createPage({ createBusinessPageRequest: { id: newPageId, ...input } }).unwrap();
    },
    onSuccess: ({ id }) =>
      navigation.dispatch(
        page ? StackActions.pop() : StackActions.replace('BusinessPage', { pageId: id }),
      ),
    successMessage: page ? 'Page saved' : 'Your page is in the directory',
    messagesByCode,
    fieldNames: { cityId: 'city', logoId: 'logo' },
  });

  const { control } = form;
  return (
    <FormScreen
      title={page ? 'Edit page' : 'New page'}
      control={control}
      submission={submission}
      submitLabel={page ? 'Save page' : 'Create page'}
    >
      <ImageField
        control={control}
        name="logo"
        label="Logo"
        purpose="logo"
        hint="Optional. It shows on every job you post."
      />
      <TextField
        control={control}
        name="name"
        label="Business name"
        hint={page?.isVerified ? 'Changing the name removes your verified badge.' : undefined}
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="next"
      />
      <SelectField
        control={control}
        name="category"
        label="Type of business"
        options={businessCategoryOptions}
      />
      <CityField control={control} name="city" label="City" />
      <TextField
        control={control}
        name="website"
        label="Website (optional)"
        placeholder="www.example.com"
        keyboardType="url"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="description"
        label="About the business (optional)"
        placeholder="Your fleet, your routes, and why drivers stay"
        maxGraphemes={limits.description.max}
        multiline
      />
    </FormScreen>
  );
}
