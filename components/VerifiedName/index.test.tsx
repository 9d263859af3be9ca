import { render, screen } from '@testing-library/react-native';

import { setWindow } from '@/test/setWindow';

import { VerifiedName } from '.';

function renderName(fontScale: number, isVerified = true) {
  setWindow({ width: 320, fontScale });
  render(<VerifiedName name="Amara Okafor" isVerified={isVerified} numberOfLines={2} />);
}

it('keeps the mark outside a name that can be truncated', () => {
  renderName(1);

  expect(screen.getByText('Amara Okafor')).toHaveProp('numberOfLines', 2);
  expect(screen.getByLabelText('Verified')).toBeOnTheScreen();
});

it('puts the mark after the last word of the whole name with large text', () => {
  renderName(2);

  const name = screen.getByLabelText('Amara Okafor Verified');
  expect(name).toHaveTextContent(/^Amara Okafor\s\S+$/);
  expect(name).not.toHaveProp('numberOfLines');
});

it('scales an inline mark with the text', () => {
  renderName(2);

  const mark = screen.getByText(/^\p{Private_Use}$/u, { includeHiddenElements: true });
  expect(mark).toHaveProp('allowFontScaling', true);
});

it('shows no mark for a name that is not verified', () => {
  renderName(2, false);

  expect(screen.queryByLabelText(/Verified/)).toBeNull();
});
