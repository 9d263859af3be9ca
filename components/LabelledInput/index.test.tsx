import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/renderScreen';
import { setWindow } from '@/test/setWindow';

import { LabelledInput, type LabelledInputProps } from '.';

const placeholder = 'Night shift on the M62';

async function renderInput(fontScale: number, props: Partial<LabelledInputProps> = {}) {
  setWindow({ width: 320, fontScale });
  renderScreen(() => <LabelledInput label="Name" value="" placeholder={placeholder} {...props} />);
  return screen.findByLabelText('Name');
}

it('shows the placeholder inside the input at the default text size', async () => {
  expect(await renderInput(1)).toHaveProp('placeholder', placeholder);
});

it('moves the placeholder under a single-line input at a large text size', async () => {
  expect(await renderInput(2)).not.toHaveProp('placeholder');
  expect(screen.getByText(placeholder)).toBeOnTheScreen();
});

it('wraps a long line without taking line breaks', async () => {
  const input = await renderInput(2, { isWrapping: true });

  expect(input.props).toMatchObject({ multiline: true, submitBehavior: 'blurAndSubmit' });
});

it('keeps four lines in a multiline input at a large text size', async () => {
  expect(await renderInput(2, { multiline: true })).toHaveStyle({ minHeight: 176 });
});
