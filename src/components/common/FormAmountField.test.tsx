import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderInterface } from '../../../test/support/renderInterface';
import { Button } from './Button';
import { FormAmountField } from './FormAmountField';

jest.useFakeTimers();

function AmountForm({ currency, onSubmit = () => {} }) {
  const { control, handleSubmit } = useForm({ defaultValues: { total: '' } });
  return (
    <>
      <FormAmountField control={control} name="total" label="Total" currency={currency} />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('an ambiguous amount is submitted only after a reading is chosen', async () => {
  const onSubmit = jest.fn();
  renderInterface(<AmountForm currency="EUR" onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Total'), '1,500');
  await pressButton('Save');
  await pressButton('1,500.00');
  await pressButton('Save');

  expect(onSubmit.mock.calls).toEqual([[{ total: '1500.00' }]]);
});

test('validation uses the current currency', async () => {
  renderInterface(<AmountForm currency="EUR" />);

  await userEvent.type(screen.getByLabelText('Total'), '12.50');
  screen.rerender(<AmountForm currency="JPY" />);
  await pressButton('Save');

  expect(screen.getByText('JPY has no decimals. Enter a whole number.')).toBeOnTheScreen();
});
