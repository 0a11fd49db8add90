import { fireEvent, screen } from '@testing-library/react-native';
import { buildLedger } from '../../../test/support/buildLedger';
import { finishAnimations, renderInterface } from '../../../test/support/renderInterface';
import { PartPaymentSheet } from './PartPaymentSheet';

const debt = { fromMemberId: 'mia', toMemberId: 'alex', amount: 750 };

function renderSheet(openAmount = debt.amount) {
  const onSubmit = jest.fn();
  renderInterface(
    <PartPaymentSheet
      ledger={buildLedger()}
      debt={debt}
      openAmount={openAmount}
      onSubmit={onSubmit}
      onClosed={jest.fn()}
    />,
  );
  return onSubmit;
}

async function typeAndPress(amountText: string, buttonName: string) {
  fireEvent.changeText(screen.getByLabelText('Amount paid in EUR'), amountText);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await finishAnimations();
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('accepts the whole open amount', async () => {
  const onSubmit = renderSheet();

  await typeAndPress('7,50', 'Mark part paid');

  expect(onSubmit.mock.calls).toEqual([[debt]]);
});

it.each([
  ['', 'Enter an amount.'],
  ['0', 'Enter an amount above zero.'],
  ['7.51', 'Only 7.50 EUR is owed. Enter that or less.'],
])('refuses "%s"', async (amountText, expectedMessage) => {
  const onSubmit = renderSheet();

  await typeAndPress(amountText, 'Mark part paid');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('warns when the debt has changed on another phone', () => {
  renderSheet(250);

  expect(screen.getByText('This debt has just changed')).toBeOnTheScreen();
});

it('cannot be submitted once the debt is settled', () => {
  renderSheet(0);

  expect(screen.getByRole('button', { name: 'Mark part paid' })).toBeDisabled();
});

it('asks before it discards a typed amount', async () => {
  renderSheet();

  await typeAndPress('5', 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
