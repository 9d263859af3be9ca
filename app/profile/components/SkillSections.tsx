import type { ProfileDetails } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { Tag, TagGroup } from '@/components/Tag';
import { vehicleTypeIcons, vehicleTypeLabels } from '@/constants/labels';

/** Vehicles, credentials, skills and languages. An empty section is left out. */
export function SkillSections({ profile }: { profile: ProfileDetails }) {
  const { vehicleTypes, credentials, skills, languages } = profile;

  return (
    <>
      {vehicleTypes.length + credentials.length + skills.length > 0 && (
        <Section title="Vehicles and skills">
          <TagGroup>
            {vehicleTypes.map((type) => (
              <Tag key={type} label={vehicleTypeLabels[type]} icon={vehicleTypeIcons[type]} />
            ))}
            {credentials.map(({ code, label }) => (
              <Tag key={code} label={label} icon="certificate-outline" />
            ))}
            {skills.map((skill) => (
              <Tag key={skill} label={skill} />
            ))}
          </TagGroup>
        </Section>
      )}
      {languages.length > 0 && (
        <Section title="Languages">
          <AppText>{languages.join(', ')}</AppText>
        </Section>
      )}
    </>
  );
}
