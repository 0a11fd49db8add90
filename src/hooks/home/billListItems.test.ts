import { buildBillData, buildEqualBillData } from '../../../test/support/builders';
import { buildLedger } from '../../../test/support/buildLedger';
import { listBillItems, searchBills } from './billListItems';

describe('listBillItems', () => {
  it('groups bills by day, newest first', () => {
    const bills = [
      buildBillData({ bill: { id: 'lunch', date: '2026-02-10', createdAt: 1 } }),
      buildBillData({ bill: { id: 'backDated', date: '2026-02-09', createdAt: 3 } }),
      buildBillData({ bill: { id: 'dinner', date: '2026-02-10', createdAt: 2 } }),
    ];

    const keys = listBillItems(bills).map(item => item.key);

    expect(keys).toEqual(['2026-02-10', 'dinner', 'lunch', '2026-02-09', 'backDated']);
  });
});

describe('searchBills', () => {
  const ledger = buildLedger({
    bills: [
      buildBillData({
        bill: { id: 'cafe', merchant: 'Café Müller', currency: 'CHF' },
        lines: [
          { textOriginal: 'Käsefondue', translations: { en: 'Cheese fondue' }, amount: 5800 },
        ],
      }),
      buildEqualBillData({ id: 'rent', merchant: 'Chalet', payerMemberId: 'mia', total: 123450 }, [
        'jo',
      ]),
    ],
  });

  it.each([
    ['the merchant without its accents', ' CAFE muller ', ['cafe']],
    ['the printed text of a line', 'käse', ['cafe']],
    ['the translation of a line', 'cheese', ['cafe']],
    ['the payer', 'mia', ['rent']],
    ['the currency', 'chf', ['cafe']],
    ['the total as shown', '1,234.50', ['rent']],
    ['the total with a decimal comma', '1234,5', ['rent']],
    ['every bill for a blank query', '  ', ['cafe', 'rent']],
    ['no bill when one word is absent', 'chalet cheese', []],
  ])('matches %s', (_description, query, expectedIds) => {
    expect(searchBills(ledger, query, 'en').map(({ bill }) => bill.id)).toEqual(expectedIds);
  });
});
