import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useGetOwnProfileQuery, useUpdateProfileMutation, type OwnProfile } from '@/api/generated';
import { CityField } from '@/app/city/CityField';
import { CredentialField } from '@/app/licence/CredentialField';
import { ExperienceField } from '@/app/licence/ExperienceField';
import { getJurisdiction } from '@/app/licence/licenceCodes';
import { resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { ChipField } from '@/components/ChipField';
import { EditorLoader } from '@/components/EditorLoader';
import { FormScreen } from '@/components/FormScreen';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { createOptions, vehicleTypeOptions } from '@/constants/labels';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { freshQueryOptions, useFreshResult } from '@/hooks/useFreshResult';

import { TextListField } from '../components/TextListField';
import { availabilityLabels } from '../labels';
import { createProfileValues, profileLimits, profileSchema } from '../profileForms';

const TITLE = 'Edit profile';

const skillSuggestions = [
  'Load securing',
  'Multi-drop',
  'Tail lift',
  'Night driving',
  'Long distance',
  'Shunting',
  'Customer service',
  'First aid',
];
const languageSuggestions = ['English', 'Spanish', 'Polish', 'French', 'German', 'Arabic', 'Hindi'];

export function ProfileEditorScreen() {
  const query = useFreshResult(useGetOwnProfileQuery(undefined, freshQueryOptions));

  return (
    <EditorLoader title={TITLE} query={query}>
      {(profile) => <ProfileForm profile={profile} />}
    </EditorLoader>
  );
}

function ProfileForm({ profile }: { profile: OwnProfile }) {
  const navigation = useNavigation();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: createProfileValues(profile),
  });
  const { control } = form;
  const [jurisdiction] = profile.licenceClasses.map(({ code }) => getJurisdiction(code));

  const submission = useFormSubmit(form, {
    onSubmit: async ({ photo, city, yearsExperience, availability, ...fields }) => {
      const updateProfileRequest = {
        ...fields,
        photoId: await resolveMediaId(photo),
        cityId: city.id,
        yearsExperience: yearsExperience ?? 0,
        availability: availability ?? undefined,
      };
      return updateProfile({ updateProfileRequest }).unwrap();
    },
    onSuccess: () => navigation.goBack(),
    successMessage: 'Profile saved',
    fieldNames: { cityId: 'city', photoId: 'photo' },
  });

  return (
    <FormScreen title={TITLE} control={control} submission={submission} submitLabel="Save profile">
      <ImageField control={control} name="photo" label="Profile photo" purpose="avatar" />
      <TextField
        control={control}
        name="displayName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="headline"
        label="Headline"
        placeholder="What you drive and what you're good at"
        maxGraphemes={profileLimits.headline.max}
        isWrapping
        autoComplete="off"
        returnKeyType="next"
      />
      <ExperienceField control={control} name="yearsExperience" />
      <CityField control={control} name="city" label="City" />
      <SelectField
        control={control}
        name="vehicleTypes"
        label="Vehicles you drive"
        options={vehicleTypeOptions}
      />
      <CredentialField
        control={control}
        name="credentials"
        label="Credentials"
        cityId={profile.city.id}
        jurisdiction={jurisdiction}
      />
      <TextListField
        control={control}
        name="skills"
        label="Skills"
        suggestions={skillSuggestions}
        multiline
      />
      <TextListField
        control={control}
        name="languages"
        label="Languages"
        suggestions={languageSuggestions}
      />
      <ChipField
        control={control}
        name="availability"
        label="When can you start a new job?"
        options={createOptions(availabilityLabels)}
        hint="Shown to employers who can see your hire-me card, that you've applied to or that you're connected with. Businesses that you hide from never see when you can start."
      />
    </FormScreen>
  );
}
