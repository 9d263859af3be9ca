import { collectTextLimits } from './textLimits';

it('reads the minimum and the maximum of a property', () => {
  const title = { 'x-min-graphemes': 3, 'x-max-graphemes': 80 };

  expect(collectTextLimits({ Job: { properties: { title } } })).toEqual({
    Job: { title: { min: 3, max: 80 } },
  });
});

it('omits schemas that have no limited property', () => {
  expect(collectTextLimits({ City: { properties: { id: {} } }, Role: {} })).toEqual({});
});
