import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Applicant, VehicleType } from '@/api/generated';
import { RequirementList } from '@/app/jobs/components/RequirementList';
import { getMatchTag } from '@/app/jobs/requirementText';
import { Button } from '@/components/Button';
import { PressableArea } from '@/components/PressableArea';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { sizes } from '@/constants/spacing';
import { isolateName } from '@/utils/names';

type MatchButtonProps = { applicant: Applicant; vehicleType: VehicleType };

/** "Meets 3 of 4", which opens the result of each requirement. */
export function MatchButton({ applicant: { match, driver }, vehicleType }: MatchButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const tag = getMatchTag(match);
  if (!tag) return null;

  return (
    <>
      <PressableArea style={styles.button} onPress={() => setIsOpen(true)}>
        <Tag {...tag} />
      </PressableArea>
      <Sheet
        isOpen={isOpen}
        title={`How ${isolateName(driver.displayName)} fits`}
        message="A guide from their profile. Check their documents before they start."
        onClose={() => setIsOpen(false)}
      >
        <RequirementList match={match} vehicleType={vehicleType} subject="applicant" />
        <Button label="Done" variant="outline" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', marginRight: 'auto' },
});
