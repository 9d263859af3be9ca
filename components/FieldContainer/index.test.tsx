import { act, render } from '@testing-library/react-native';
import { createFormControl } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ChipField } from '@/components/ChipField';

import { ScrollToFieldContext } from './ScrollToFieldContext';

async function submitInvalidChoice() {
  const scrollToField = jest.fn();
  const { control, handleSubmit } = createFormControl({
    defaultValues: { shift: '' },
    resolver: () => ({ values: {}, errors: { shift: { type: 'required' } } }),
  });
  render(
    <ScrollToFieldContext value={scrollToField}>
      <ChipField control={control} name="shift" label="Shift" options={[]} />
    </ScrollToFieldContext>,
  );
  await act(() => handleSubmit(jest.fn())());
  return scrollToField;
}

it('scrolls to an invalid field that has no text input', async () => {
  expect(await submitInvalidChoice()).toHaveBeenCalled();
});

it('closes the keyboard for an invalid field that has no text input', async () => {
  jest.spyOn(Keyboard, 'dismiss');

  await submitInvalidChoice();

  expect(Keyboard.dismiss).toHaveBeenCalled();
});
