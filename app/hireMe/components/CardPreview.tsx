import { useWatch, type Control } from 'react-hook-form';

import type { OwnProfile } from '@/api/generated';
import type { CardValues } from '@/app/hireMe/cardSchema';
import { FieldGroup } from '@/components/FieldGroup';

import { DriverCard } from './DriverCard';

type CardPreviewProps = { control: Control<CardValues>; profile: OwnProfile };

/** The card that the editor's current values would post. */
export function CardPreview({ control, profile }: CardPreviewProps) {
  const [typedHeadline, city, jobType, availableFrom] = useWatch({
    control,
    name: ['headline', 'city', 'jobType', 'availableFrom'],
  });
  const headline = typedHeadline.trim() || 'Your headline goes here';
  const listing = {
    card: { id: '', headline, city, jobType, availableFrom },
    yearsExperience: profile.yearsExperience,
    classLabels: profile.licenceClasses.map(({ label }) => label),
    credentialLabels: profile.credentials.map(({ label }) => label),
    distanceKm: 0,
  };

  return (
    <FieldGroup label="What employers see">
      <DriverCard driver={profile.driver} listing={listing} />
    </FieldGroup>
  );
}
