import { emailSchema, extractCode } from './sign-in-input';

test.each([
  ' Mara@Example.COM ',
  'Mara Lind <mara@example.com>',
  'mailto:mara@example.com',
  '\u202amara@example.com\u202c',
])('the pasted address %j is normalised', (email) => {
  expect(emailSchema.parse({ email })).toEqual({ email: 'mara@example.com' });
});

test.each(['', 'mara', 'mara@example', 'mara lind@example.com'])(
  'the address %j is invalid',
  (email) => {
    expect(emailSchema.safeParse({ email }).success).toBe(false);
  },
);

test.each([
  { text: '012', previousCode: '01', expected: '012' },
  { text: '01', previousCode: '012', expected: '01' },
  { text: '012 345', previousCode: '', expected: '012345' },
  { text: '０１２３４５', previousCode: '', expected: '012345' },
  { text: 'Your code is 012345. It expires in 10 minutes.', previousCode: '', expected: '012345' },
  { text: '99012345', previousCode: '99', expected: '012345' },
  { text: '012345', previousCode: '0', expected: '012345' },
  { text: '0123456', previousCode: '012345', expected: '012345' },
])('$text after "$previousCode" gives the code $expected', ({ text, previousCode, expected }) => {
  expect(extractCode(text, previousCode)).toBe(expected);
});
