import { parseMarkup, parseRows, toRows } from '../../../../test/support/receiptText';

describe('the count of one item', () => {
  test.each([
    ['is 1 for a part of a portion', '0,500 Pulpo  24,00|12,00', 1],
    ['is the factor without the decimals of an amount', 'Pivo  4,00  3,000|12,00', 3],
    ['is found before a discount column', 'Cider  6  2.50  3.00|12.00', 6],
    ['is found before a percentage off', 'Cider  6  4.00  50%|12.00', 6],
    ['is found beside the price of a bundle', '6 @ 3/6.00\nLimes|12.00', 6],
    ['is found before an unknown unit', 'Bicycle  4 days  3.00|12.00', 4],
    ['is not the size of a multipack', 'PERONI 4X330ML|12.00', 1],
    ['is not the size of a package', 'EGGS X12|12.00', 1],
    ['follows the column header', 'Item  Qty  Price|Amount\nTea  4.00  3.00|12.00', 4],
  ])('%s', (_, itemMarkup, expectedCount) => {
    const { lines } = parseMarkup(`${itemMarkup}\nTotal|12.00`);
    expect(lines.map(([count]) => count)).toEqual([expectedCount]);
  });
});

describe('a quantity row whose product is not printed', () => {
  function parseSecondLine(itemMarkup: string) {
    return parseRows(toRows(`2 x 9,50\nPizza|19,00\n${itemMarkup}\nEis|5,50\nSumme|36,20`))
      .lines[1];
  }

  test('keeps its count when its unit price is misread', () => {
    expect(parseSecondLine('3 x 3,98\nWeizen|11,70')).toMatchObject({ quantity: 3, amount: 11700 });
  });

  test('corrects a misread amount, which then needs a review', () => {
    expect(parseSecondLine('3 x 3,90\nWeizen|11,78')).toMatchObject({
      amount: 11700,
      needsReview: true,
    });
  });

  test('gives a lost amount, which then needs a review', () => {
    expect(parseSecondLine('3 x 3,90\nWeizen')).toMatchObject({ amount: 11700, needsReview: true });
  });
});

test('takes a count on a row of its own for the item below', () => {
  const receipt = parseMarkup('20,000  x\nBrezel|16,00\nKaffee|2,50\nSumme|18,50');
  expect(receipt.lines[0]).toEqual([20, 'Brezel', 16]);
});
