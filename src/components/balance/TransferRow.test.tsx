import { screen } from '@testing-library/react-native';
import { buildMember, buildMembers } from '../../../test/support/builders';
import { buildLedger } from '../../../test/support/buildLedger';
import { renderInterface } from '../../../test/support/renderInterface';
import { TransferRow } from './TransferRow';

const placeholder = buildMember({ id: 'sam', userId: null });
const ledger = buildLedger({ members: [...buildMembers(['alex', 'mia', 'jo']), placeholder] });

function renderRow(fromMemberId: string, toMemberId: string) {
  renderInterface(
    <TransferRow
      ledger={ledger}
      transfer={{ fromMemberId, toMemberId, amount: 500 }}
      phrase="pays"
      action={{ label: 'Mark paid', variant: 'tint', onPress: jest.fn() }}
      onEditAmount={jest.fn()}
    />,
  );
}

it('offers its actions to a party', () => {
  renderRow('alex', 'mia');

  expect(screen.getByRole('button', { name: 'Mark paid: You pay Mia, 5.00 EUR' })).toBeEnabled();
});

it('offers a part payment on the amount', () => {
  renderRow('alex', 'mia');

  expect(screen.getByRole('button', { name: /^Part payment/ })).toHaveTextContent(/5\.00.EUR/);
});

it('offers its actions to any member when a party is a placeholder', () => {
  renderRow('sam', 'mia');

  expect(screen.getByRole('button', { name: 'Mark paid: Sam pays Mia, 5.00 EUR' })).toBeEnabled();
});

it('offers no action between two other account holders', () => {
  renderRow('jo', 'mia');

  expect(screen.getByText('Jo pays Mia')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
