import { buildFormContext, buildLineValues, CONTENT_OPTIONS } from '../../test/support/billForms';
import { createReceiptBillValues } from './createReceiptBillValues';
import { createLineValues } from './lineForm';
import {
  changeReceiptBillCurrency,
  computeReceiptTotals,
  findReceiptBillError,
  toReceiptBillContent,
} from './receiptBillForm';

const context = buildFormContext();
const TIP = { id: 'tip', kind: 'tip', basis: 'percent', valueText: '10', isNegative: false };

function buildValues(overrides = {}) {
  const lines = [buildLineValues({ priceText: '48.00' })];
  return { ...createReceiptBillValues({}, context), lines, ...overrides };
}

describe('computeReceiptTotals', () => {
  test('the total follows the lines and adjustments while it is blank', () => {
    const totals = computeReceiptTotals(buildValues({ adjustments: [TIP] }));
    expect(totals).toMatchObject({ total: 5280, hasMismatch: false });
  });

  test('a typed total is compared with the lines', () => {
    const totals = computeReceiptTotals(buildValues({ totalText: '50' }));
    expect(totals).toMatchObject({ total: 5000, difference: 200, hasMismatch: true });
  });

  test.each([
    ['no line is typed yet', createLineValues('blank')],
    ['a price is invalid', buildLineValues({ priceText: '1,500' })],
  ])('there is no mismatch while %s', (_case, line) => {
    expect(computeReceiptTotals(buildValues({ totalText: '50', lines: [line] })).hasMismatch).toBe(
      false,
    );
  });

  test('a percentage applies after the discounts of lines', () => {
    const lines = [buildLineValues({ priceText: '48', discountText: '8' })];
    expect(computeReceiptTotals(buildValues({ lines, adjustments: [TIP] })).total).toBe(4400);
  });
});

describe('findReceiptBillError', () => {
  test('allows a mismatch', () => {
    expect(findReceiptBillError(buildValues({ totalText: '50' }))).toBeNull();
  });

  test.each([
    ['noLines', [createLineValues('blank')]],
    ['negativeTotal', [buildLineValues({ isNegative: true })]],
    ['totalTooLarge', [buildLineValues({ priceText: '9999999999' }), buildLineValues()]],
  ])('reports %s', (reason, lines) => {
    expect(findReceiptBillError(buildValues({ lines }))).toEqual({ reason });
  });
});

describe('changeReceiptBillCurrency', () => {
  const changeToYen = overrides =>
    changeReceiptBillCurrency(buildValues(overrides), 'JPY', context.formatter);

  test('keeps the figures, not their minor units', () => {
    const totals = computeReceiptTotals(changeToYen({ totalText: '53.00', adjustments: [TIP] }));
    expect(totals).toMatchObject({ subtotal: 48, sum: 53, total: 53 });
  });

  test('flags a line that no longer fits', () => {
    const values = changeToYen({ lines: [buildLineValues({ priceText: '4.50' })] });
    expect(findReceiptBillError(values)).toEqual({
      reason: 'invalidLine',
      lineId: 'line-1',
      field: 'unitPrice',
    });
  });

  test('flags an adjustment that no longer fits', () => {
    const values = changeToYen({ adjustments: [{ ...TIP, basis: 'amount', valueText: '0.50' }] });
    expect(findReceiptBillError(values)).toEqual({
      reason: 'invalidAdjustment',
      adjustmentId: 'tip',
    });
  });
});

describe('toReceiptBillContent', () => {
  const toContent = overrides => toReceiptBillContent(buildValues(overrides), CONTENT_OPTIONS);

  test('omits blank lines and numbers the others', () => {
    const { lines } = toContent({ lines: [createLineValues('blank'), buildLineValues()] });
    expect(lines).toMatchObject([{ id: 'line-1', position: 0 }]);
  });

  test('names a bill without a merchant', () => {
    expect(toContent({ merchant: ' ' }).bill.merchant).toBe('Bill');
  });

  test.each([
    ['CHF', 'EUR', 5200],
    ['EUR', 'EUR', null],
    ['CHF', 'USD', null],
  ])('a %s bill charged in %s has chargedAmount %p', (currency, chargeCurrency, expected) => {
    const { bill } = toContent({
      currency,
      cardCharge: { amount: 5200, currency: chargeCurrency },
    });
    expect(bill.chargedAmount).toBe(expected);
  });
});
