import fc from 'fast-check';
import * as v from 'valibot';
import { receiptReadingSchema } from '../../../../domain/documents/scan';

import { parseMarkup, parseRows, toRows } from '../../../../test/support/receiptText';
import { toReceiptReading } from '../toReceiptReading';

describe('amounts', () => {
  test.each([
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    [',85', 0.85],
    ["1'234.50", 1234.5],
    ['1 234,50', 1234.5],
    ['1,23,450.00', 123450],
    ['12.-', 12],
    ['12,--', 12],
    ['120:-', 120],
    ['12€50', 12.5],
    ['$.99', 0.99],
    ['13. 90', 13.9],
    ['1O.5O', 10.5],
    ['￥１，２００', 1200],
    ['¥1,200-', 1200],
    ['Rp.25.000', 25000],
    ['25.000đ', 25000],
    ['9,000원', 9000],
  ])('reads %s as %d', (text, amount) => {
    const receipt = parseMarkup(`Dinner|${text}\nTotal|${text}`);
    expect(receipt).toMatchObject({ lines: [[1, 'Dinner', amount]], total: amount });
  });

  test.each(['3 50', '350', '3,501'])('flags the damaged amount "%s" for review', text => {
    const { lines } = parseRows(toRows(`Tea|2,00\nCake|${text}\nJuice|4,00\nTotal|9,50`));
    expect(lines[1]).toMatchObject({ name: 'Cake', amount: 3500, needsReview: true });
  });

  test('prefers a second reading of a figure if the receipt then adds up', () => {
    const rows = toRows('Tea|2.00\nCake|8.50\nTotal|5.50');
    rows[1].alternativeTexts = ['3.50'];
    expect(parseRows(rows).lines).toMatchObject([
      { amount: 2000, needsReview: false },
      { amount: 3500, needsReview: true },
    ]);
  });

  test('keeps the first reading of a figure if the second does not add up either', () => {
    const rows = toRows('Tea|2.00\nCake|8.50\nTotal|5.50');
    rows[1].alternativeTexts = ['3.60'];
    expect(parseRows(rows).lines[1].amount).toBe(8500);
  });

  test('flags a line that was recognized with low confidence', () => {
    const rows = toRows('Tea|2.00\nCake|3.50\nTotal|5.50');
    rows[1].cells[0].confidence = 0.6;
    expect(parseRows(rows).lines.map(line => line.needsReview)).toEqual([false, true]);
  });
});

describe('dates', () => {
  test.each([
    ['04.03.2026', 'EUR', '2026-03-04'],
    ['04 03 26 12:30', 'DKK', '2026-03-04'],
    ['040326 12:30', 'DKK', '2026-03-04'],
    ['4 Mar *26', 'GBP', '2026-03-04'],
    ['4 -- 3-2026', 'EUR', '2026-03-04'],
    ['12:11 /11/18/25', 'USD', '2025-11-18'],
    ['4/3/26 12:30', 'GBP', '2026-03-04'],
    ['4/3/26 12:30', 'USD', '2026-04-03'],
    ['25/03/2026', 'USD', '2026-03-25'],
    ['2026-03-04', 'EUR', '2026-03-04'],
    ['04/03/202612:30', 'EUR', '2026-03-04'],
    ['26/03/04', 'JPY', '2026-03-04'],
    ['2026. 03. 04.', 'HUF', '2026-03-04'],
    ['2026년 3월 4일', 'KRW', '2026-03-04'],
    ['115/03/04', 'TWD', '2026-03-04'],
    ['04/03/69', 'THB', '2026-03-04'],
    ['วันที่ 4 มี.ค. 2569', 'THB', '2026-03-04'],
    ['4 Mar 2026', 'GBP', '2026-03-04'],
    ['March 4, 2026', 'USD', '2026-03-04'],
    ["Mar04'26 08:15PM", 'USD', '2026-03-04'],
    ['Merci, le 4 août 2026', 'EUR', '2026-08-04'],
    ['Fecha: 4 de marzo de 2026', 'EUR', '2026-03-04'],
    ['Ngày 04 tháng 03 năm 2026', 'VND', '2026-03-04'],
    ['31.02.2026', 'EUR', null],
    ['04.03.2031', 'EUR', null],
  ])('reads "%s" on a receipt in %s as %s', (text, currency, date) => {
    expect(parseMarkup(`${text}\nTea|300\nTotal|${currency} 300`).date).toBe(date);
  });

  test('prefers the date with a time to a return deadline', () => {
    const receipt = parseMarkup('Return by 30.04.2026\nTotal|3,00 €\n31.03.2026 14:02');
    expect(receipt.date).toBe('2026-03-31');
  });
});

describe('currencies', () => {
  test.each([
    ['Seattle, WA 98121', 'USD'],
    ['TBL 4  GST 2', 'USD'],
    ['Toronto ON M5V 2T6', 'CAD'],
    ['ABN 12 345 678 901', 'AUD'],
    ['Orchard Road, Singapore', 'SGD'],
  ])('tells the dollar of "%s" by its location', (location, currency) => {
    expect(parseMarkup(`${location}\nLunch|$20.00\nTotal|$20.00`).currency).toBe(currency);
  });

  test("lets the trip's currency break a tie", () => {
    expect(parseMarkup('Lunch|$20.00\nTotal|$20.00', ['EUR', 'NZD']).currency).toBe('NZD');
  });

  test("prefers a printed sign to the trip's currency", () => {
    expect(parseMarkup('Lunch|£20.00\nTotal|£20.00', ['EUR']).currency).toBe('GBP');
  });

  test.each([
    ['4,50', 'EUR'],
    ['4.50', 'CHF'],
  ])('reads an Italian total of %s on a Swiss trip as %s', (amount, currency) => {
    const markup = `Pane|${amount}\nTotale|${amount}\nGrazie e arrivederci`;
    expect(parseMarkup(markup, ['CHF', 'EUR']).currency).toBe(currency);
  });

  test('accepts any ISO code beside the total', () => {
    expect(parseMarkup('Khinkali|20.00\nTotal|20.00 GEL').currency).toBe('GEL');
  });
});

describe('merchants', () => {
  test.each([
    ['^Blue Heron Cafe\n^12 Mill Lane', 'Blue Heron Cafe'],
    ['^RECEIPT\n^*** Blue Heron Cafe ***', 'Blue Heron Cafe'],
    ['^Welcome to Blue Heron Cafe', 'Blue Heron Cafe'],
    ['!^Heroa\n^Blue Heron Cafe Ltd\n^12 Mill Lane', 'Blue Heron Cafe'],
    ['!^Blue Heron Cafe\n^Riverside Catering Ltd', 'Blue Heron Cafe'],
    ['Table 4', null],
  ])('finds in %j the merchant %j', (header, merchant) => {
    expect(parseMarkup(`${header}\n\nTea|3.00\nTotal|3.00`).merchant).toBe(merchant);
  });
});

test('any text gives a reading that satisfies the schema', () => {
  const fragments = [
    'Total',
    'Tax',
    'Void',
    'Discount',
    'Tea',
    '合計',
    'x',
    '@',
    '-',
    '(',
    ')',
    '%',
    '¥',
    '0',
    '2',
    '7',
    '1000',
    '3.50',
    '-3.50',
    '7,00',
    '1.000',
    '999,999,999,999,999.00',
    ' ',
    '  ',
  ];
  const rowText = fc.array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.array(rowText, { maxLength: 8 }), rows => {
      const receipt = parseRows(toRows(['Cafe', ...rows.map(row => row.join(' '))].join('\n')));
      expect(
        v.safeParse(receiptReadingSchema, toReceiptReading(receipt, 'en', 'en')).issues,
      ).toBeUndefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});
