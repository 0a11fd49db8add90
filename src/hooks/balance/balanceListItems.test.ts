import { buildSettlement } from '../../../test/support/builders';
import { buildLedger } from '../../../test/support/buildLedger';
import { buildDebtBill, formatTransfer } from '../../../test/support/tripBalances';
import type { TripLedger } from '../../types/tripLedger';
import { type BalanceListItem, type BalanceListState, listBalanceItems } from './balanceListItems';

const bills = [buildDebtBill('jo', 'alex', 2450), buildDebtBill('sam', 'alex', 1760)];

function formatItem(item: BalanceListItem): string {
  switch (item.type) {
    case 'debt':
      return `open ${formatTransfer(item.debt)}`;
    case 'payment':
      return `paid ${formatTransfer(item.payment)}`;
    case 'entry':
      return `${item.entry.cause.type} ${item.entry.amount}`;
    case 'paidTitle':
      return 'title';
  }
}

function listRows(ledger: TripLedger, state: Partial<BalanceListState> = {}): string[] {
  return listBalanceItems(ledger, {
    view: 'simplified',
    initialLedger: ledger,
    expandedKeys: [],
    ...state,
  }).map(formatItem);
}

it("lists the user's own rows first", () => {
  const ledger = buildLedger({
    bills: [buildDebtBill('sam', 'mia', 9000), buildDebtBill('jo', 'alex', 100)],
  });

  expect(listRows(ledger)).toEqual(['open jo → alex 100', 'open sam → mia 9000']);
});

it('keeps the position of a row that is paid while the view is open', () => {
  const settlements = [buildSettlement({ fromMemberId: 'jo', amount: 2450 })];

  const rows = listRows(buildLedger({ bills, settlements }), {
    initialLedger: buildLedger({ bills }),
  });

  expect(rows).toEqual(['paid jo → alex 2450', 'open sam → alex 1760']);
});

it('keeps the position of a row that is paid in part', () => {
  const settlements = [buildSettlement({ fromMemberId: 'jo', amount: 2000 })];

  const rows = listRows(buildLedger({ bills, settlements }), {
    initialLedger: buildLedger({ bills }),
  });

  expect(rows).toEqual([
    'open jo → alex 450',
    'open sam → alex 1760',
    'title',
    'paid jo → alex 2000',
  ]);
});

it('lists earlier payments beneath the open rows, newest first', () => {
  const settlements = [
    buildSettlement({ fromMemberId: 'jo', amount: 2000 }),
    buildSettlement({ fromMemberId: 'jo', amount: 450 }),
  ];

  expect(listRows(buildLedger({ bills, settlements }))).toEqual([
    'open sam → alex 1760',
    'title',
    'paid jo → alex 450',
    'paid jo → alex 2000',
  ]);
});

it('appends the row of an earlier payment that is undone', () => {
  const payment = buildSettlement({ fromMemberId: 'jo', amount: 2450 });
  const initialLedger = buildLedger({ bills, settlements: [payment] });
  const ledger = buildLedger({ bills, settlements: [{ ...payment, status: 'undone' }] });

  expect(listRows(ledger, { initialLedger })).toEqual([
    'open sam → alex 1760',
    'open jo → alex 2450',
  ]);
});

it('lists the entries of an expanded direct debt beneath it', () => {
  const ledger = buildLedger({ bills: [...bills, buildDebtBill('alex', 'sam', 760)] });

  expect(listRows(ledger, { view: 'direct', expandedKeys: ['sam>alex'] })).toEqual([
    'open sam → alex 1000',
    'bill -760',
    'bill 1760',
    'open jo → alex 2450',
  ]);
});
