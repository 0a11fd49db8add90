import { buildBill } from '../../test/support/builders';
import { findDuplicateBill, listRecentCurrencies } from './existingBills';

describe('findDuplicateBill', () => {
  const taxi = buildBill({ id: 'taxi', merchant: 'Airport taxi' });

  test('ignores the case and spacing of the merchant', () => {
    expect(findDuplicateBill([taxi], 'new', { ...taxi, merchant: ' airport  TAXI' })).toBe(taxi);
  });

  test.each([{ merchant: 'Bus' }, { date: '2026-02-11' }, { total: 1001 }, { currency: 'CHF' }])(
    'finds nothing for another %j',
    changes => {
      expect(findDuplicateBill([taxi], 'new', { ...taxi, ...changes })).toBeUndefined();
    },
  );

  test('finds nothing for an edit of a bill that was already a duplicate', () => {
    const secondTaxi = { ...taxi, id: 'second' };
    expect(findDuplicateBill([taxi, secondTaxi], 'second', secondTaxi)).toBeUndefined();
  });
});

test('listRecentCurrencies orders by the time of adding, then lists the home currency', () => {
  const bills = [
    buildBill({ currency: 'CHF', createdAt: 1, date: '2026-02-12' }),
    buildBill({ currency: 'JPY', createdAt: 2, date: '2026-02-01' }),
  ];
  expect(listRecentCurrencies(bills, 'EUR')).toEqual(['JPY', 'CHF', 'EUR']);
});
