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
