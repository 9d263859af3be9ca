import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCreateCallRoomMutation, type City } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { CityField } from '@/app/city/CityField';
import type { ScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestIds } from '@/hooks/useRequestIds';
import { createSelectionSchema, createTextSchema } from '@/utils/validation';

const nameLimit = textLimits.CreateCallRoomRequest.name;

const schema = z.object({
  name: createTextSchema(nameLimit, 'Give the call a name.'),
  city: createSelectionSchema<City>('Choose a city.'),
});

export function CreateCallScreen({ navigation, route }: ScreenProps<'CreateCall'>) {
  const [createCallRoom] = useCreateCallRoomMutation();
  const { addRequestId } = useRequestIds();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', city: route.params.city },
  });
  const submission = useFormSubmit(form, {
    onSubmit: ({ name, city }) =>
      createCallRoom({ createCallRoomRequest: addRequestId({ name, cityId: city.id }) }).unwrap(),
    onSuccess: (room) => navigation.replace('CallRoom', { roomId: room.id }),
    messagesByCode: {
      call_room_limit: 'You already have three calls. Delete one from the list to create another.',
    },
    fieldNames: { cityId: 'city' },
  });

  return (
    <FormScreen
      title="Create a call"
      control={form.control}
      submission={submission}
      submitLabel="Create and join"
    >
      <TextField
        control={form.control}
        name="name"
        label="Call name"
        placeholder="Night shift on the M62"
        maxGraphemes={nameLimit.max}
        autoComplete="off"
        returnKeyType="done"
      />
      <CityField control={form.control} name="city" label="City" />
      <Notice message="Any driver can join, up to 25 at a time. A call that nobody uses for a week is removed." />
    </FormScreen>
  );
}
