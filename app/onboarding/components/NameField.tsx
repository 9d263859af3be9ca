import { useFormContext } from 'react-hook-form';

import { TextField } from '@/components/TextField';

export function NameField({ returnKeyType }: { returnKeyType: 'next' | 'done' }) {
  const { control } = useFormContext<{ displayName: string }>();

  return (
    <TextField
      control={control}
      name="displayName"
      label="Your name"
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType={returnKeyType}
    />
  );
}
