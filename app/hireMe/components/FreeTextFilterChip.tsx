import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { LicenceCatalogue } from '@/api/generated';
import { FreeTextCodeField } from '@/app/licence/FreeTextCodeField';
import { getLocalCode } from '@/app/licence/licenceCodes';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { getGraphemeCount } from '@/utils/text';

type FreeTextFilterChipProps = {
  title: string;
  catalogue: LicenceCatalogue;
  value: string | undefined;
  onChange: (code: string | undefined) => void;
};

/** The class or credential filter in a country outside the licence catalogue. */
export function FreeTextFilterChip({ title, catalogue, value, onChange }: FreeTextFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({ values: { code: value ?? null } });

  const applyFilter = handleSubmit(({ code }) => {
    // The field already shows the length error.
    if (code && getGraphemeCount(getLocalCode(code)) > catalogue.maxFreeTextLength) return;
    setIsOpen(false);
    onChange(code ?? undefined);
  });

  return (
    <>
      <Chip
        label={value ? `${title} ${getLocalCode(value)}` : title}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={title}
        message="Leave it empty to see every driver."
        onClose={() => setIsOpen(false)}
      >
        <FreeTextCodeField
          control={control}
          name="code"
          label="Name or code"
          catalogue={catalogue}
        />
        <Button label="Show results" onPress={() => applyFilter()} />
      </Sheet>
    </>
  );
}
