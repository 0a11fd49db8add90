import { parseMarkup } from '../../../../test/support/receiptText';

describe('discounts, deposits and voids', () => {
  test('ties a discount to the line above it', () => {
    const receipt = parseMarkup(`
      Coffee|5.99
        Coupon|1.00-
      Milk|1.20
      Total|6.19`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Coffee', 5.99, 1],
        [1, 'Milk', 1.2],
      ],
      adjustments: [],
    });
  });

  test('takes a compound of a deposit word as a returned deposit', () => {
    const receipt = parseMarkup(`
      Brot|1,39
      Leergutbon|0,25-
      Summe|1,14`);
    expect(receipt.lines[1]).toEqual([1, 'Leergutbon', -0.25]);
  });

  test('takes a discount after the subtotal as an adjustment', () => {
    const receipt = parseMarkup(`
      Pizza|12.00
      Salad|8.00
      Subtotal|20.00
      Discount 10%|2.00
      Total|18.00`);
    expect(receipt).toMatchObject({ adjustments: [['discount', -2]] });
  });

  test('takes a percentage of all items as an adjustment', () => {
    const receipt = parseMarkup(`
      Pizza|12.00
      Salad|8.00
      Discount 10%|-2.00
      Total|18.00`);
    expect(receipt).toMatchObject({ adjustments: [['discount', -2]] });
  });

  test('ignores a saving that is already in the price', () => {
    const receipt = parseMarkup(`
      Coffee|4.99
        You saved|1.00
      Milk|1.20
      Total|6.19`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Coffee', 4.99],
        [1, 'Milk', 1.2],
      ],
      adjustments: [],
    });
  });

  test('keeps a deposit and a returned deposit as lines', () => {
    const receipt = parseMarkup(`
      Mineralwasser|2,94
      Pfand|1,50
      Leergut|-0,75
      Summe|3,69`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Mineralwasser', 2.94],
        [1, 'Pfand', 1.5],
        [1, 'Leergut', -0.75],
      ],
    });
  });

  test('keeps a returned deposit that is the first line', () => {
    const receipt = parseMarkup(`
      Leergut|-2,00
      Kaffee|5,59
      Summe|3,59`);
    expect(receipt).toMatchObject({
      lines: [
        [1, 'Leergut', -2],
        [1, 'Kaffee', 5.59],
      ],
    });
  });

  test('removes a voided line', () => {
    const receipt = parseMarkup(`
      1 Schnitzel|16,00
      1 Suppe|6,00
      Storno Schnitzel|-16,00
      Summe|6,00`);
    expect(receipt).toMatchObject({ lines: [[1, 'Suppe', 6]] });
  });

  test('lowers the quantity of a partly voided line', () => {
    const receipt = parseMarkup(`
      3 Beer|15.00
      1 Soup|6.00
      -1 Beer|-5.00
      Total|16.00`);
    expect(receipt).toMatchObject({
      lines: [
        [2, 'Beer', 10],
        [1, 'Soup', 6],
      ],
    });
  });
});

describe('adjustments', () => {
  test('adds a tax that the prices exclude', () => {
    const receipt = parseMarkup(`
      Burger|10.00
      Subtotal|10.00
      State Tax|0.60
      City Tax|0.25
      Total Tax|0.85
      Total|10.85`);
    expect(receipt).toMatchObject({ isBalanced: true, total: 10.85 });
  });

  test('does not add a tax that the prices include', () => {
    const receipt = parseMarkup(`
      Schnitzel|11,90
      Pils|5,95
      Netto|15,00
      MwSt 19%|2,85
      Summe|17,85`);
    expect(receipt).toMatchObject({ adjustments: [], isBalanced: true });
  });

  test('reads a service charge', () => {
    const receipt = parseMarkup(`
      Fish and Chips|16.00
      12.5% Service Charge|2.00
      Total|£18.00`);
    expect(receipt).toMatchObject({ adjustments: [['service', 2]] });
  });

  test('reads a tip that follows a first total', () => {
    const receipt = parseMarkup(`
      Burger|20.00
      Tax|1.60
      Total|21.60
      Tip|4.00
      Total|25.60`);
    expect(receipt).toMatchObject({
      adjustments: [
        ['tax', 1.6],
        ['tip', 4],
      ],
      total: 25.6,
    });
  });

  test('ignores suggested tips', () => {
    const receipt = parseMarkup(`
      Burger|20.00
      Tax|1.60
      Total|21.60

      Suggested gratuity
      18% Tip  3.60|Total 25.20
      20% Tip  4.00|Total 25.60`);
    expect(receipt).toMatchObject({ adjustments: [['tax', 1.6]], total: 21.6 });
  });

  test('reads cash rounding', () => {
    const receipt = parseMarkup(`
      Bread|3.49
      Milk|2.49
      Subtotal|5.98
      Rounding|0.02
      Total|6.00`);
    expect(receipt).toMatchObject({ adjustments: [['rounding', 0.02]], total: 6 });
  });
});

describe('totals', () => {
  test('ignores the money tendered and the change', () => {
    const receipt = parseMarkup(`
      Tea|3.00
      Scone|4.00
      Total|7.00
      Cash|20.00
      Total tendered|20.00
      Change|13.00`);
    expect(receipt).toMatchObject({ total: 7, isBalanced: true });
  });

  test('ignores a total in a second currency', () => {
    const receipt = parseMarkup(`
      Rösti|24.00
      Total CHF|24.00
      MwSt 8.1%|1.80
      Total EUR|25.90`);
    expect(receipt).toMatchObject({ total: 24, currency: 'CHF' });
  });

  test('finds a total without a keyword by the sum', () => {
    const receipt = parseMarkup(`
      Tea|3.00
      Scone|4.00
      Samtals|7.00`);
    expect(receipt).toMatchObject({
      total: 7,
      lines: [
        [1, 'Tea', 3],
        [1, 'Scone', 4],
      ],
    });
  });

  test('reads a total in wide type that is split at its separator', () => {
    const receipt = parseMarkup(`
      Tea|15,60
      Total|15,  60`);
    expect(receipt).toMatchObject({ total: 15.6 });
  });

  test('reports no total when none is printed', () => {
    const receipt = parseMarkup(`
      Tea|3.00
      Scone|4.00`);
    expect(receipt).toMatchObject({
      total: null,
      lines: [
        [1, 'Tea', 3],
        [1, 'Scone', 4],
      ],
    });
  });

  test('keeps the printed figures when they do not add up', () => {
    const receipt = parseMarkup(`
      Tea|3.00
      Coffee|3.00
      Scone|4.00
      Total|12.00`);
    expect(receipt).toMatchObject({
      total: 12,
      isBalanced: false,
      lines: [
        [1, 'Tea', 3],
        [1, 'Coffee', 3],
        [1, 'Scone', 4],
      ],
      adjustments: [],
    });
  });

  test('does not settle for the subtotal when the tax is misread', () => {
    const receipt = parseMarkup(`
      Tea|3.00
      Scone|4.00
      Subtotal|7.00
      Tax|0.86
      Total|7.56`);
    expect(receipt).toMatchObject({ total: 7.56, isBalanced: false, adjustments: [['tax', 0.86]] });
  });

  test('reads a total that is printed above the lines', () => {
    const receipt = parseMarkup(`
      Total|$18.50

      Trip fare|$15.00
      Airport toll|$3.50`);
    expect(receipt).toMatchObject({
      total: 18.5,
      lines: [
        [1, 'Trip fare', 15],
        [1, 'Airport toll', 3.5],
      ],
    });
  });

  test('does not take the net amount for a line when the lines are illegible', () => {
    const receipt = parseMarkup(`
      Total|17,00
      H.I TVA 10%|15,45
      TVA 10%|1,55
      Total TTC|17,00
      Merci de votre visite`);
    expect(receipt).toMatchObject({ total: 17, lines: [] });
  });

  test('invents no line for a card slip', () => {
    const receipt = parseMarkup(`
      Terminal 00418832
      Amount|EUR 42.00`);
    expect(receipt).toMatchObject({ total: 42, lines: [] });
  });
});
