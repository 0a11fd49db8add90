import { parseMarkup } from '../../../../test/support/receiptText';

test.each([
  ['a minus', 'Jacket|-60.00\nHat|-25.00\nSubtotal|-85.00\nTax|-5.10\nTotal|-90.10'],
  ['a trailing minus', 'Jacke|60,00-\nMütze|25,00-\nSumme|85,00-'],
  ['parentheses', 'Jacket|($60.00)\nTotal|($60.00)\nChange|0.00'],
])('recognizes a refund whose amounts have %s', (_, markup) => {
  expect(parseMarkup(markup).isRefund).toBe(true);
});

test.each([
  ['one returned item', 'Jacket|60.00\nHat|-25.00\nTotal|35.00'],
  ['a speck before the total', 'Jacket|60.00\nHat|25.00\nTotal|-85.00'],
  ['dashes for decimals', 'Noodles|120-\nIced tea|60-\nTotal|180-'],
])('reads a receipt with %s as a purchase', (_, markup) => {
  expect(parseMarkup(markup)).toMatchObject({ isRefund: false, isBalanced: true });
});
