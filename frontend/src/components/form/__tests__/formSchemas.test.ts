import { positiveFishCountSchema, volumeSchema } from '@tankside/domain/model';

import {
  createNumberTextSchema,
  createOptionalNumberTextSchema,
  describeIssue,
} from '../formSchemas';

it.each([
  ['3.5', 3.5],
  ['3,5', 3.5],
  [' 8 ', 8],
  [',5', 0.5],
  ['0,125', 0.125],
])('reads %p as %p', (text, expected) => {
  expect(createNumberTextSchema(volumeSchema).parse(text)).toBe(expected);
});

it.each([
  ['', 'Required'],
  ['ten', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['1,000', 'Leave out the thousands separator'],
  ['1.000', 'Leave out the thousands separator'],
  ['2.5', 'Enter a whole number'],
  ['0', 'Enter 1 or more'],
  ['100001', 'Enter 100,000 or less'],
])('refuses the fish count %p with %p', (text, expectedMessage) => {
  const result = createNumberTextSchema(positiveFishCountSchema).safeParse(text, {
    error: describeIssue,
  });

  expect(result.error?.issues[0]?.message).toBe(expectedMessage);
});

it('reads an empty optional number as null', () => {
  expect(createOptionalNumberTextSchema(volumeSchema).parse(' ')).toBeNull();
});
