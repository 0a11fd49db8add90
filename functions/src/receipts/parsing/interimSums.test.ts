import { parseMarkup } from '../../../../test/support/receiptText';

describe('interim sums', () => {
  test('takes the amount due after a discount that follows a total', () => {
    const receipt = parseMarkup(`
      Sundae|8.00
      Jasmine Tea|4.00
      Total amount|12.00
      Discount|-2.00
      Due|10.00`);
    expect(receipt).toMatchObject({ total: 10, adjustments: [['discount', -2]] });
  });

  test('takes an unlabelled amount that equals a total plus its service charge', () => {
    const receipt = parseMarkup(`
      Ramen|12.00
      Waffle|8.00
      Total|20.00
      Service charge|2.00
      |22.00`);
    expect(receipt).toMatchObject({ total: 22, adjustments: [['service', 2]] });
  });

  test('takes no subtotal as the total when a larger sum is paid', () => {
    const receipt = parseMarkup(`
      Scone|2.80
      Fudge|1.65
      Subtotal|4.45
      Shortbread|6.50
      Subtotal|10.95
      |10.95
      Cash|20.00
      Change|9.05`);
    expect(receipt.total).toBe(10.95);
  });

  test('takes the payment as the total when only rounding follows the subtotal', () => {
    const receipt = parseMarkup(`
      Dumplings|36.90
      Clams|60.81
      Subtotal|97.71
      Rounding|-0.01
      Card|97.70`);
    expect(receipt.total).toBe(97.7);
  });

  test('takes no item that repeats the first price as the total', () => {
    const receipt = parseMarkup(`
      Crayons|1.00
      Water gun|1.00
      Origami|1.00
      |3.00
      Tax|0.30
      |3.30`);
    expect(receipt.total).toBe(3.3);
  });

  test('skips the sum below each group of items', () => {
    const receipt = parseMarkup(`
      Wasser|6,70
      Espresso|2,60
      GETRÄNKE|9,30
      Salat|16,90
      Tiramisu|8,50
      TAGESKARTE|25,40
      BAR|34,70`);
    expect(receipt.lines).toHaveLength(4);
  });

  test('takes a row with its own tax rate after a subtotal as an item', () => {
    const receipt = parseMarkup(`
      Bread     15%|30.00
      Coffee    15%|50.00
      Subtotal|80.00
      Matches   25%|9.00
      Total|89.00`);
    expect(receipt.lines.at(-1)).toEqual([1, 'Matches', 9]);
  });

  test('takes a total that has the item count in its row', () => {
    const receipt = parseMarkup(`
      Bread|3.00
      Coffee|5.00
      Total 3 items|9.50`);
    expect(receipt.total).toBe(9.5);
  });

  test('leaves out a modifier whose price is in the amount above it', () => {
    const receipt = parseMarkup(`
      1x Pizza   27.00|30.00
      + Burrata|3.00
      Total|30.00`);
    expect(receipt.lines).toEqual([[1, 'Pizza', 30]]);
  });

  test.each(['Net Amount', 'Cash'])('takes "%s" after a total and its added taxes', label => {
    const receipt = parseMarkup(`
      Dosa|120.00
      Lassi|80.00
      Total|200.00
      VAT 12.6%|25.20
      Round off|0.20
      ${label}|225.00`);
    expect(receipt).toMatchObject({ total: 225, isBalanced: true });
  });

  test('reports a mismatch when the amount due after a discount is misread', () => {
    const receipt = parseMarkup(`
      Sundae|12.00
      Total amount|12.00
      Discount|-2.00
      Due|1.00`);
    expect(receipt.isBalanced).toBe(false);
  });

  test('keeps the total when a card named by its initials pays a part of it', () => {
    const receipt = parseMarkup(`
      Paella|60.00
      Total|60.00
      MC 4432|-40.00
      Balance due|20.00`);
    expect(receipt.total).toBe(60);
  });

  test('keeps the total when the cash given happens to equal it plus its tax', () => {
    const receipt = parseMarkup(`
      Lunch|250,00
      Totalt|250,00
      Moms 25%|50,00
      Kontant|300,00
      Växel|50,00`);
    expect(receipt).toMatchObject({ total: 250, adjustments: [] });
  });

  test('keeps the total when a voucher pays a part of it', () => {
    const receipt = parseMarkup(`
      Dosa|12.00
      Lassi|8.00
      Total|20.00
      Voucher|-5.00
      Card|15.00`);
    expect(receipt).toMatchObject({ total: 20, adjustments: [] });
  });

  test('takes an unknown row that is a percentage of the items as a service charge', () => {
    const receipt = parseMarkup(`
      Risotto|15.00
      Calamari|10.00
      12% Terrazza|3.00
      TOTALE|28.00`);
    expect(receipt.adjustments).toEqual([['service', 3]]);
  });

  test('takes the total that the payment and the change confirm', () => {
    const receipt = parseMarkup(`
      Noodles|8.00
      Rice|4.70
      Total|12.70
      Store offer|(2.40)
      Total|10.30
      Cash|20.00
      Change|9.70`);
    expect(receipt.total).toBe(10.3);
  });

  test('takes the second of two equal items for no total', () => {
    const receipt = parseMarkup(`
      Pencil|1.00
      Eraser|1.00
      Ruler|1.00
      Subtotal|3.00
      Taxable|3.00
      Tax|0.30
      |3.30`);
    expect(receipt).toMatchObject({ total: 3.3, lines: { length: 3 } });
  });

  test('takes a tax and a total whose labels were not read', () => {
    const receipt = parseMarkup(`
      Burger|5.25
      Subtotal|5.25
      |0.20
      |5.45`);
    expect(receipt).toMatchObject({ total: 5.45, adjustments: [['tax', 0.2]] });
  });

  test('takes unknown labels between the subtotal and the total for taxes', () => {
    const receipt = parseMarkup(`
      Pizza|20.00
      Subtotal:|20.00
      State:|1.30
      County:|0.40
      Total:|21.70`);
    expect(receipt.lines).toEqual([[1, 'Pizza', 20]]);
  });

  test('leaves out a fee that the amount above it includes', () => {
    const receipt = parseMarkup(`
      Bouilloire|19,90
      Dont éco-participation|0,20
      Total à payer|20,10`);
    expect(receipt.lines).toEqual([[1, 'Bouilloire', 19.9]]);
  });

  test('takes a tax word before "total" for a tax', () => {
    const receipt = parseMarkup(`
      Fatura
      Lâmpada|5,00
      IVA total|1,15
      Total|6,15`);
    expect(receipt.adjustments).toEqual([['tax', 1.15]]);
  });
});
