import { screen } from '@testing-library/react-native';
import { computeDirectDebts } from '../../../domain/balances/directDebts';
import { buildEqualBillData } from '../../../test/support/builders';
import { buildLedger } from '../../../test/support/buildLedger';
import { renderInterface } from '../../../test/support/renderInterface';
import { DebtCauses } from './DebtCauses';

it('separates the bills that make a debt from those that reduce it', () => {
  const ledger = buildLedger({
    bills: [
      buildEqualBillData({ id: 'taxi', merchant: 'Taxi', total: 3000 }, ['mia']),
      buildEqualBillData({ id: 'ferry', merchant: 'Ferry', payerMemberId: 'mia' }, ['alex']),
    ],
  });
  const [{ entries }] = computeDirectDebts(ledger.balances);

  renderInterface(
    <DebtCauses ledger={ledger} entries={entries} isExpanded={false} onToggle={jest.fn()} />,
  );

  expect(screen.getByText('For Taxi')).toBeOnTheScreen();
  expect(screen.getByText('Offset by Ferry')).toBeOnTheScreen();
});
