import { parseEmail } from './parseEmail';

test.each([
  'mia@example.com',
  '  Mia@Example.COM\n',
  'mia @ example. com',
  'mia@example.com. ',
  'ｍｉａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u202amia@example.com\u202c',
])('normalizes %j', input => {
  expect(parseEmail(input)).toBe('mia@example.com');
});

test.each(["o'brien@example.ie", 'mia+trips@mail.example.co.uk'])('keeps %j', email => {
  expect(parseEmail(email)).toBe(email);
});

test.each([
  '',
  'mia',
  'mia@example',
  'mia@example,com',
  'mia smith@example.com',
  'mia@example.com, jo@example.com',
  `${'m'.repeat(250)}@example.com`,
])('rejects %j', input => {
  expect(parseEmail(input)).toBeNull();
});
