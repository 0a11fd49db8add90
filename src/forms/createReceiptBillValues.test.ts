import fc from 'fast-check';
import { getBillEditChanges } from '../../domain/bills/billEdit';
import { INTERFACE_LANGUAGES } from '../../domain/languages';
import { buildFormContext, buildScan, CONTENT_OPTIONS } from '../../test/support/billForms';
import { buildBillData, DEFAULT_DAY } from '../../test/support/builders';
import { createAmountFormatter } from '../utils/formatAmount';
import { createReceiptBillValues } from './createReceiptBillValues';
import { readLineAmounts } from './lineForm';
import { toReceiptBillContent } from './receiptBillForm';

function saveUnchanged(source, contextOverrides = {}) {
  const values = createReceiptBillValues(source, buildFormContext(contextOverrides));
  return toReceiptBillContent(values, CONTENT_OPTIONS);
}

test("a typed bill is in the user's language", () => {
  expect(saveUnchanged({}, { userLanguage: 'fr' }).bill.language).toBe('fr');
});

describe('a scan', () => {
  test('gives the bill its reading', () => {
    expect(saveUnchanged({ scan: buildScan() }).bill).toMatchObject({
      merchant: 'Berghaus Alpenblick',
      date: '2026-02-09',
      currency: 'CHF',
      total: 11000,
      language: 'de',
      scanId: 'scan-1',
    });
  });

  test('without a total takes the sum of its lines', () => {
    expect(saveUnchanged({ scan: buildScan({ total: null }) }).bill.total).toBe(10290);
  });

  test('without a date is dated today', () => {
    expect(saveUnchanged({ scan: buildScan({ date: null }) }).bill.date).toBe(DEFAULT_DAY);
  });

  test("drops translations into the user's previous language", () => {
    const { lines } = saveUnchanged({ scan: buildScan() }, { userLanguage: 'fr' });
    expect(lines[0].translations).toEqual({});
  });

  test('keeps the printed amount when a quantity is corrected', () => {
    const { lines } = createReceiptBillValues({ scan: buildScan() }, buildFormContext());
    expect(readLineAmounts({ ...lines[0], quantityText: '2' }, 'CHF').amount).toBe(5800);
  });
});

describe('a saved bill', () => {
  const typedBill = buildBillData({ lines: [{ qty: 3, amount: 900 }] });

  test('that was typed keeps the unit price when a quantity changes', () => {
    const { lines } = createReceiptBillValues({ billData: typedBill }, buildFormContext());
    expect(readLineAmounts({ ...lines[0], quantityText: '2' }, 'EUR').amount).toBe(600);
  });

  test('that was typed and adds up has a total that follows its lines', () => {
    expect(createReceiptBillValues({ billData: typedBill }, buildFormContext()).totalText).toBe('');
  });

  test('is unchanged by opening and saving it, in any currency and language', () => {
    const amount = fc.integer({ min: -50_000, max: 12_345_678 });
    const line = fc.record({
      qty: fc.integer({ min: 1, max: 6 }),
      amount,
      discount: fc.nat(2000),
      translations: fc.constantFrom({}, { en: 'Coffee', fr: 'Café' }),
    });
    const bill = fc.record({
      currency: fc.constantFrom('JPY', 'EUR', 'KWD'),
      total: fc.nat(12_345_678),
      scanId: fc.constantFrom(null, 'scan-1'),
      adjustments: fc.array(amount.map(value => ({ kind: 'rounding', amount: value }))),
    });
    const language = fc.constantFrom(...INTERFACE_LANGUAGES);
    fc.assert(
      fc.property(fc.record({ bill, lines: fc.array(line) }), language, (options, tag) => {
        const billData = buildBillData(options);
        const content = saveUnchanged({ billData }, { formatter: createAmountFormatter(tag) });
        expect(billData.bill).toMatchObject(content.bill);
        expect(getBillEditChanges(billData, content, 0).lines).toEqual([]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
