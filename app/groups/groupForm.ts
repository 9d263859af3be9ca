import { z } from 'zod';

import type { City, GroupDetail, GroupInput } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { createOptionalTextSchema, createTextSchema } from '@/utils/validation';

export const groupLimits = textLimits.GroupInput;

export const groupSchema = z
  .object({
    name: z
      .string()
      .overwrite((name) => name.replace(/\s+/g, ' '))
      .pipe(createTextSchema(groupLimits.name, 'Give the group a name.')),
    scope: z.enum(['local', 'global']),
    city: z.custom<City | null>(),
    description: createOptionalTextSchema(groupLimits.description),
  })
  .refine(({ scope, city }) => scope === 'global' || city !== null, {
    path: ['city'],
    message: 'Choose a city for a local group.',
    // By default the check is skipped while another field is invalid.
    when: () => true,
  })
  .transform(({ city, ...fields }): GroupInput => ({
    ...fields,
    cityId: fields.scope === 'local' ? city?.id : undefined,
  }));

export function createGroupValues(group: GroupDetail | undefined): z.input<typeof groupSchema> {
  return {
    name: group?.name ?? '',
    scope: group?.scope ?? 'local',
    city: group?.city ?? null,
    description: group?.description ?? '',
  };
}
