import type { FieldValues } from 'react-hook-form';

import { CatalogueField, type LicenceFieldProps } from '@/app/licence/CatalogueField';

export function LicenceClassField<Values extends FieldValues>(props: LicenceFieldProps<Values>) {
  return <CatalogueField {...props} list="classes" />;
}
