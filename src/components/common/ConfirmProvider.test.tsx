import { fireEvent, screen } from '@testing-library/react-native';
import { finishAnimations, renderInterface } from '../../../test/support/renderInterface';
import { useConfirm } from '../../hooks/useConfirm';
import { Button } from './Button';

jest.useFakeTimers();

function DeleteButton({ onResult }) {
  const confirm = useConfirm();
  const options = { title: 'Delete this bill?', confirmLabel: 'Delete' };
  return <Button label="Delete bill" onPress={() => confirm(options).then(onResult)} />;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const onResult = jest.fn();
  renderInterface(<DeleteButton onResult={onResult} />);

  await pressButton('Delete bill');
  await pressButton(label);

  expect(onResult.mock.calls).toEqual([[expected]]);
});

test('a second request cancels the first', async () => {
  const onResult = jest.fn();
  renderInterface(<DeleteButton onResult={onResult} />);

  await pressButton('Delete bill');
  await pressButton('Delete bill');
  await pressButton('Delete');

  expect(onResult.mock.calls).toEqual([[false], [true]]);
});
