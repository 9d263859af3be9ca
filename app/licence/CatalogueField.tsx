import { skipToken } from '@reduxjs/toolkit/query';
import { useController, type FieldValues } from 'react-hook-form';

import { useGetLicenceCatalogueQuery } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { FreeTextCodeField } from '@/app/licence/FreeTextCodeField';
import { describeUnlistedCode } from '@/app/licence/licenceCodes';
import type { FieldProps } from '@/components/FieldFrame/types';
import { FieldGroup } from '@/components/FieldGroup';
import { Notice } from '@/components/Notice';
import { SelectField } from '@/components/SelectField';
import { Skeleton } from '@/components/Skeleton';
import { sizes } from '@/constants/spacing';

// A longer list gets a search bar, and its sheet then keeps Done in view.
const MAX_UNSEARCHED_OPTION_COUNT = 8;

/** The form's value is a list of codes such as "GB:CE", or one code or null for a single choice. */
export type LicenceFieldProps<Values extends FieldValues> = FieldProps<
  Values,
  string[] | string | null
> & {
  /** The city whose jurisdiction issues the licence. */
  cityId: number | undefined;
  /** A country code or a code's prefix, for a licence that was not issued in that city. */
  jurisdiction?: string;
  hint?: string;
};

/** A choice from one list of the licence catalogue, or free text where there is no catalogue. */
export function CatalogueField<Values extends FieldValues>({
  list,
  cityId,
  jurisdiction,
  ...fieldProps
}: LicenceFieldProps<Values> & { list: 'classes' | 'credentials' }) {
  const { control, name, label } = fieldProps;
  const { field } = useController({ control, name });
  const query = useGetLicenceCatalogueQuery(
    cityId === undefined ? skipToken : { cityId, jurisdiction },
  );
  const catalogue = query.currentData;

  if (!catalogue) {
    return (
      <FieldGroup label={label}>
        {query.isUninitialized && <Notice tone="neutral" message="Choose a city first." />}
        {query.isFetching && <Skeleton height={sizes.input} />}
        {query.isError && (
          <Notice
            tone="warning"
            message={getErrorMessage(query.error)}
            action={{ label: 'Retry', onPress: query.refetch }}
          />
        )}
      </FieldGroup>
    );
  }

  if (catalogue.isFreeText) {
    // The key discards text that was typed for another jurisdiction.
    return <FreeTextCodeField key={catalogue.jurisdiction} {...fieldProps} catalogue={catalogue} />;
  }

  // A code from another jurisdiction stays listed, so that the user can see and remove it.
  const unlistedCodes = [field.value ?? []]
    .flat()
    .filter((code) => !catalogue[list].some((entry) => entry.code === code));
  const options = [...unlistedCodes.map(describeUnlistedCode), ...catalogue[list]].map(
    ({ code, ...entry }) => ({ ...entry, value: code }),
  );

  return (
    <SelectField
      {...fieldProps}
      options={options}
      searchPlaceholder={options.length > MAX_UNSEARCHED_OPTION_COUNT ? 'Search' : undefined}
      isClearable={!Array.isArray(field.value)}
    />
  );
}
