import { parseMarkup, parseRows, toRows } from '../../../../test/support/receiptText';
import { listAmountShifts } from './listAmountShifts';

function parseSummary(...summaryRows: string[]) {
  return parseMarkup(['Risotto|30.00', 'Barolo|50.00', ...summaryRows].join('\n'));
}

describe('a lower amount below the total', () => {
  test.each([
    [
      'a split payment',
      ['Total|80.00', 'Amount|40.00', 'Visa|40.00', 'Amount|40.00', 'Visa|40.00'],
    ],
    ['a share for each guest', ['Total TTC|80.00', 'Total / pers.|20.00', 'CB|20.00']],
    ['an unknown tender', ['Total TTC|80.00', 'TR|19.00', 'Reste à payer|61.00', 'CB|61.00']],
    ['a prepayment', ['Total TTC|80.00', 'Acompte|-30.00', 'Net à payer|50.00']],
    ['a gift card', ['Totalt|80.00', 'Presentkort|-30.00', 'Att betala|50.00', 'Kort|50.00']],
  ])('does not replace the total if it comes from %s', (_, summaryRows) => {
    expect(parseSummary(...summaryRows)).toMatchObject({ total: 80, adjustments: [] });
  });
});

test('keeps the total when the bill is paid in another currency', () => {
  expect(parseSummary('Summe EUR|80.00', 'Summe PLN|344.00', 'Bar|344.00').total).toBe(80);
});

test('ignores suggested tips that each have a total row', () => {
  const receipt = parseSummary(
    'Total|80.00',
    '18% Tip|14.40',
    'Total|94.40',
    '20% Tip|16.00',
    'Total|96.00',
  );
  expect(receipt).toMatchObject({ total: 80, adjustments: [] });
});

test('takes an unknown row that reduces the subtotal as a discount', () => {
  const receipt = parseSummary('Subtotal|80.00', 'Birthday|20.00', 'Total|60.00');
  expect(receipt).toMatchObject({ total: 60, adjustments: [['discount', -20]] });
});

test('takes the grand total of a bill with a total for each seat', () => {
  const receipt = parseMarkup(`
    Burger|15.00
    Beer|6.00
    Tax|2.10
    Total|23.10
    Salad|12.00
    Wine|8.00
    Tax|2.00
    Total|22.00
    Grand Total|45.10`);
  expect(receipt).toMatchObject({ total: 45.1, isBalanced: true, lines: { length: 4 } });
});

test('voids the line that is named, not a later one of the same price', () => {
  const receipt = parseMarkup(`
    3 IPA|24.00
    1 Fries|8.00
    VOID IPA|-8.00
    Total|24.00`);
  expect(receipt.lines).toEqual([
    [2, 'IPA', 16],
    [1, 'Fries', 8],
  ]);
});

test('keeps every digit of an item when only the sums have currency signs', () => {
  expect(parseMarkup('Burger|15.00\nSteak|25.00\nTotal|£20.00\nCard|£20.00').lines).toEqual([
    [1, 'Burger', 15],
    [1, 'Steak', 25],
  ]);
});

test('takes a dish whose name contains a keyword as an item', () => {
  expect(parseSummary('Rib Tips|12.00', 'Total|92.00').lines[2]).toEqual([1, 'Rib Tips', 12]);
});

describe('a percentage in a name', () => {
  test('is no surcharge if its amount is only near that share', () => {
    expect(parseSummary('Lager 5%|3.95', 'Total|83.95').adjustments).toEqual([]);
  });

  test('is no surcharge above another item', () => {
    expect(parseSummary('Lager 5%|4.00', 'Bread|2.00', 'Total|86.00').adjustments).toEqual([]);
  });

  test('does not hide a surcharge below it', () => {
    const receipt = parseSummary('Lager 5%|8.00', 'Discretionary 12.5%|11.00', 'Total|99.00');
    expect(receipt.adjustments).toEqual([['service', 11]]);
  });
});

describe('amounts that may be shifted by a row', () => {
  const BLOCK = '|3.50\nSoup|6.00\nSteak|24.00\nBurger|15.00\nSalad\n';

  test('are marked for review once they are moved', () => {
    const { lines } = parseRows(toRows(`${BLOCK}Total|48.50`));
    expect(lines.map(line => line.needsReview)).toEqual([true, true, true, true]);
  });

  test('stay in place when the pattern repeats down the receipt', () => {
    expect(listAmountShifts(toRows(BLOCK.repeat(20)))).toEqual([]);
  });
});

describe('a deducted deposit', () => {
  test('is a prepayment below the subtotal', () => {
    expect(parseSummary('Subtotal|80.00', 'Deposit|-25.00', 'To pay|55.00')).toMatchObject({
      total: 80,
      lines: { length: 2 },
      adjustments: [],
    });
  });

  test('is a discount if no total without it is printed', () => {
    const receipt = parseSummary('Subtotal|80.00', 'Service|8.00', 'Deposit|-25.00', 'Total|63.00');
    expect(receipt).toMatchObject({
      total: 63,
      adjustments: [
        ['service', 8],
        ['discount', -25],
      ],
    });
  });

  test('is a line if it is for bottles', () => {
    const receipt = parseSummary('Subtotal|80.00', 'Bottle deposit|-2.00', 'Total|78.00');
    expect(receipt.lines[2]).toEqual([1, 'Bottle deposit', -2]);
  });
});

test('takes a deduction that adds a word to the name of its item as a discount', () => {
  const receipt = parseMarkup('2 Mojito|20.00\nHH Mojito|-10.00\n1 Nachos|9.00\nTotal|19.00');
  expect(receipt.lines[0]).toEqual([2, 'Mojito', 20, 10]);
});

test('takes a fee whose name has a payment keyword as a service charge', () => {
  const receipt = parseSummary('Subtotal|80.00', 'Non-Cash Adj|3.20', 'Total|83.20');
  expect(receipt).toMatchObject({ total: 83.2, adjustments: [['service', 3.2]] });
});

test('leaves out a heading that shows the sum of its items', () => {
  const receipt = parseMarkup('Food|39.00\n1 Breakfast|39.00\nBar|9.00\n2 Tea|9.00\nTotal|48.00');
  expect(receipt.lines.map(([, name]) => name)).toEqual(['Breakfast', 'Tea']);
});

test('reads the parts of an offer that are printed in parentheses', () => {
  const receipt = parseSummary(
    ' Pizza|(9.00)',
    ' Pasta|(8.00)',
    ' Total|(17.00)',
    ' Discount|(5.00)',
    'Total mix|12.00',
    'Total|92.00',
  );
  expect(receipt).toMatchObject({ lines: { length: 4 }, isBalanced: true });
});

test('takes a rounded amount as the total, and leaves its difference to the editor', () => {
  const receipt = parseSummary('Subtotal|80.00', 'Tax|4.11', 'Roundup amount|84.00', 'Cash|84.11');
  expect(receipt).toMatchObject({ total: 84, adjustments: [['tax', 4.11]], isBalanced: false });
});

test('reads amounts as thousands where no bill can be so small', () => {
  const receipt = parseMarkup('Kasir: Made\n2 Kopi|70.0\nPajak|7.0\nTotal Rp|77.0');
  expect(receipt).toMatchObject({ currency: 'IDR', total: 77000 });
});

test('takes a long name with a tax keyword below counted items as a tax', () => {
  const receipt = parseMarkup('1 Reuben|14.00\nCook County Restaurant Tax|1.20\nTotal|15.20');
  expect(receipt.adjustments).toEqual([['tax', 1.2]]);
});

test('reads a tax between its net amount and their sum', () => {
  const receipt = parseSummary('Sales tax  80.00  5.60|85.60', 'Service|8.00', 'Total|93.60');
  expect(receipt.adjustments[0]).toEqual(['tax', 5.6]);
});

test('adds the tip of a card slip that repeats the total', () => {
  const receipt = parseSummary('Total|80.00', 'Amount|80.00', 'Tip|8.00', 'Total|88.00');
  expect(receipt).toMatchObject({ total: 88, adjustments: [['tip', 8]] });
});

test('names the amount of a fuel pump by its product', () => {
  const receipt = parseMarkup('Pompe 4\nGazole\nVolume|38,20 l\nMontant|68,34\nTotal TTC|68,34');
  expect(receipt.lines).toEqual([[1, 'Gazole', 68.34]]);
});
