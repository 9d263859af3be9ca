import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import {
  useCreateHireMeCardMutation,
  useGetHiddenBusinessesQuery,
  useGetOwnProfileQuery,
  type HiddenBusinesses,
  type OwnHireMeCard,
  type OwnProfile,
} from '@/api/generated';
import { CityField } from '@/app/city/CityField';
import { cardSchema, headlineLimit } from '@/app/hireMe/cardSchema';
import { CardPreview } from '@/app/hireMe/components/CardPreview';
import type { ScreenProps } from '@/app/navigation/types';
import { ChipField } from '@/components/ChipField';
import { DateField } from '@/components/DateField';
import { EditorLoader } from '@/components/EditorLoader';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { jobTypeOptions } from '@/constants/labels';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';
import { getToday } from '@/utils/dates';
import { useRequestIds } from '@/hooks/useRequestIds';
import { isolateName } from '@/utils/names';

import { cardMessages } from '../cardMessages';
import {
  HiddenBusinessesField,
  hiddenPageMessages,
  listOpenSuggestions,
} from '../components/HiddenBusinessesField';

const TITLE = 'New hire-me card';

export function HireMeEditorScreen({ route }: ScreenProps<'HireMeEditor'>) {
  const profileQuery = useGetOwnProfileQuery();
  const hiddenQuery = useFreshResult(useGetHiddenBusinessesQuery(undefined, freshQueryOptions));

  return (
    <EditorLoader title={TITLE} query={profileQuery}>
      {(profile) => (
        <EditorLoader title={TITLE} query={hiddenQuery}>
          {(hidden) => (
            <CardForm profile={profile} hidden={hidden} sourceCard={route.params?.sourceCard} />
          )}
        </EditorLoader>
      )}
    </EditorLoader>
  );
}

type CardFormProps = { profile: OwnProfile; hidden: HiddenBusinesses; sourceCard?: OwnHireMeCard };

function CardForm({ profile, hidden, sourceCard }: CardFormProps) {
  const navigation = useNavigation();
  const [createCard] = useCreateHireMeCardMutation();
  const { addRequestId } = useRequestIds();
  const today = getToday();
  const form = useForm({
    resolver: zodResolver(cardSchema),
    defaultValues: {
      headline: sourceCard?.headline ?? '',
      city: sourceCard?.city ?? profile.city,
      jobType: sourceCard?.jobType ?? 'full_time',
      availableFrom:
        sourceCard && sourceCard.availableFrom > today ? sourceCard.availableFrom : today,
      hiddenPages: hidden.items,
    },
  });
  const { control } = form;
  const hiddenPages = useWatch({ control, name: 'hiddenPages' });

  const submission = useFormSubmit(form, {
    onSubmit: (values) => {
      const createHireMeCardRequest = addRequestId({
        headline: values.headline,
        cityId: values.city.id,
        jobType: values.jobType,
        availableFrom: values.availableFrom,
        hiddenPageIds: values.hiddenPages.map(({ id }) => id),
      });
      return createCard({ createHireMeCardRequest }).unwrap();
    },
    onSuccess: () => navigation.goBack(),
    successMessage: 'Your card is live for 30 days',
    messagesByCode: { ...cardMessages, ...hiddenPageMessages },
    fieldNames: { cityId: 'city', hiddenPageIds: 'hiddenPages' },
  });

  return (
    <FormScreen title={TITLE} control={control} submission={submission} submitLabel="Post card">
      {/* "Post card" is in reach before the "Hide from" field has scrolled into view. */}
      {listOpenSuggestions(hidden.suggestions, hiddenPages).map((page) => (
        <Notice
          key={page.id}
          tone="warning"
          icon="eye-outline"
          title="Your employer?"
          message={`${isolateName(page.name)} will see this card.`}
          action={{
            label: 'Hide it',
            onPress: () =>
              form.setValue('hiddenPages', [...hiddenPages, page], { shouldDirty: true }),
          }}
        />
      ))}
      <CardPreview control={control} profile={profile} />
      <TextField
        control={control}
        name="headline"
        label="Headline"
        placeholder="The work you want, and why you"
        maxGraphemes={headlineLimit.max}
        isWrapping
        autoComplete="off"
        returnKeyType="done"
      />
      <CityField control={control} name="city" label="Preferred city" />
      <ChipField control={control} name="jobType" label="Job type" options={jobTypeOptions} />
      <DateField
        control={control}
        name="availableFrom"
        label="Available from"
        minimumDate={today}
      />
      <HiddenBusinessesField
        control={control}
        name="hiddenPages"
        label="Hide from"
        suggestions={hidden.suggestions}
      />
      {profile.card && <Notice tone="info" message="Posting this withdraws your current card." />}
    </FormScreen>
  );
}
