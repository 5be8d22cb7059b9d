import { replaceNumberOperators } from '../services/replaceNumberOperators';

it.each([
  ['a link', '[Supplier](https://example.org/v1~2)'],
  ['a bare URL', 'www.example.org/v1~2'],
  ['a code span', '`=A1*2`'],
  ['a code block', '```\n=A1*2\n```'],
])('replaces the operators around %s but not in it', (_name, literalText) => {
  expect(replaceNumberOperators(`5*3\n${literalText}\n5~10`)).toBe(`5×3\n${literalText}\n5–10`);
});
