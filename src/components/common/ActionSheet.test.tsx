import { fireEvent, screen } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { finishAnimations, renderInterface } from '../../../test/support/renderInterface';
import { ActionSheet } from './ActionSheet';

jest.useFakeTimers();

function PhotoSheet({ onTakePhoto }) {
  const [visible, setVisible] = useState(true);
  const actions = [{ label: 'Take a photo', icon: Camera, onPress: onTakePhoto }];
  return (
    <ActionSheet
      title="Scan"
      visible={visible}
      onClose={() => setVisible(false)}
      actions={actions}
    />
  );
}

test('an action runs only after the sheet has closed', async () => {
  const onTakePhoto = jest.fn();
  renderInterface(<PhotoSheet onTakePhoto={onTakePhoto} />);

  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
  expect(onTakePhoto).not.toHaveBeenCalled();

  await finishAnimations();
  expect(screen.queryByText('Scan')).toBeNull();
  expect(onTakePhoto).toHaveBeenCalledTimes(1);
});

test('closing the sheet runs no action', async () => {
  const onTakePhoto = jest.fn();
  renderInterface(<PhotoSheet onTakePhoto={onTakePhoto} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await finishAnimations();

  expect(onTakePhoto).not.toHaveBeenCalled();
});
