import { parseMarkup } from '../../../../test/support/receiptText';

describe('what belongs to a name', () => {
  test.each([
    ['a weight column is left out', 'Lamb  0.218 kg|14.60', [1, 'Lamb', 14.6]],
    ['a size before the name stays', '5  5dl Cider  2.92|14.60', [5, '5dl Cider', 14.6]],
    ['a size that ends in zeros stays', '1x 100 cl Water|14.60', [1, '100 cl Water', 14.6]],
    ['initials before a wide gap stay', '1 x G.V.  Reserve|14.60', [1, 'G.V. Reserve', 14.6]],
    ['a count joined to its price is left out', 'Avocado  2pcx7.30|14.60', [2, 'Avocado', 14.6]],
    ['a net weight is left out', 'Plums\n 2.920 kg NET @ $5.00/kg|14.60', [1, 'Plums', 14.6]],
    ['the label of a count is left out', 'Mango\n  Quantity:  2|14.60', [2, 'Mango', 14.6]],
    ['the tax letter G is left out', 'Album|14.60 G', [1, 'Album', 14.6]],
    [
      'a name that starts after a barcode is joined',
      '5601234567890 Charging\n    Cable|14.60',
      [1, 'Charging Cable', 14.6],
    ],
    [
      'a tax class before the figures is left out',
      '5601234567890 Broccoli\nVAT05%  29.20|14.60',
      [1, 'Broccoli', 14.6],
    ],
  ])('%s', (_, itemMarkup, expectedLine) => {
    expect(parseMarkup(`${itemMarkup}\nTotal|14.60`).lines).toEqual([expectedLine]);
  });

  test('a number that equals the price stays', () => {
    expect(parseMarkup('1 Lunch 145|145.00\nTotal|145.00').lines).toEqual([[1, 'Lunch 145', 145]]);
  });

  test('a note that follows every item is left out', () => {
    const receipt = parseMarkup(`
      2 Elderflower Lemonade Large|8.20
      Terrace
      1 Sparkling Mountain Water Lg|4.30
      Terrace
      1 Cloudy Apple Juice Spritzer|4.40
      Terrace
      Total|16.90`);
    expect(receipt.lines[0]).toEqual([2, 'Elderflower Lemonade Large', 8.2]);
  });

  test('a Japanese tax flag before the amount is left out', () => {
    const receipt = parseMarkup(`
      ハンガー
              外|¥100
      合計|¥100`);
    expect(receipt.lines).toEqual([[1, 'ハンガー', 100]]);
  });

  test('a heading to the left of the items is left out', () => {
    const receipt = parseMarkup(`
      MEAT
         Aged Sirloin Steak Family Pack|9.20
      DRINKS
         Water|0.80
      Total|10.00`);
    expect(receipt.lines[0]).toEqual([1, 'Aged Sirloin Steak Family Pack', 9.2]);
  });

  test('text between an item and its quantity row is joined', () => {
    const receipt = parseMarkup(`
      Caramel|9.00
      Frappe
       2 x 4.50
      Pancake|6.00
       1 x 6.00
      Total|15.00`);
    expect(receipt.lines[0]).toEqual([2, 'Caramel Frappe', 9]);
  });

  test('a name between its count and an amount on the next row is joined', () => {
    const receipt = parseMarkup(`
      2 Mixed Seafood
        Platter|64.00
      1 Garden Tasting
        Board|21.00
      Total|85.00`);
    expect(receipt.lines[0]).toEqual([2, 'Mixed Seafood Platter', 64]);
  });

  test('an unknown unit among the figures below a barcode is left out', () => {
    const receipt = parseMarkup(`
      8930000000017 Rice Crackers
           2  BAG  3.50|7.00
      Total|7.00`);
    expect(receipt.lines).toEqual([[2, 'Rice Crackers', 7]]);
  });

  test('a row of gross and tare weights is left out', () => {
    const receipt = parseMarkup(`
      Oranges
      0.502 kg - 0.002 kg Tare
      0.500 kg x 3.00|1.50
      Total|1.50`);
    expect(receipt.lines).toEqual([[1, 'Oranges', 1.5]]);
  });

  test('a department code is neither name nor count', () => {
    const receipt = parseMarkup(`
      0001  Onions|0.90
      0005  Pork|3.35
      Total|4.25`);
    expect(receipt.lines[1]).toEqual([1, 'Pork', 3.35]);
  });

  test('a name below its article number and amount is joined', () => {
    const receipt = parseMarkup(`
      57267|45.00
      Hiking Socks
      Total|45.00`);
    expect(receipt.lines).toEqual([[1, 'Hiking Socks', 45]]);
  });

  test('syllables that the till spaces out are one name', () => {
    expect(parseMarkup('영수증\n소     주|5,000\n합계|5,000').lines).toEqual([[1, '소 주', 5000]]);
  });
});

test('keeps a price in a name where no other item has a unit price', () => {
  const receipt = parseMarkup(`${'Crisps|1.00\n'.repeat(6)}Voucher 5.00|5.00\nTotal|11.00`);
  expect(receipt.lines.at(-1)).toEqual([1, 'Voucher 5.00', 5]);
});
