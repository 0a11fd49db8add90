import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { renderInterface } from '../../../test/support/renderInterface';
import { useToast } from '../../hooks/useToast';
import { ToastViewport } from './ToastViewport';

jest.useFakeTimers();

function ToastOnMount({ toast }) {
  const { showToast } = useToast();
  useEffect(() => showToast(toast), [showToast, toast]);
  return <ToastViewport position={{ bottom: 0 }} />;
}

test('a toast is announced to screen readers', () => {
  renderInterface(<ToastOnMount toast={{ message: 'Code copied' }} />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Code copied');
});

test('a toast appears in only one of several viewports', () => {
  renderInterface(
    <>
      <ToastOnMount toast={{ message: 'Saved' }} />
      <ToastViewport position={{ top: 0 }} />
    </>,
  );
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('a toast disappears after its timeout', () => {
  renderInterface(<ToastOnMount toast={{ message: 'Saved' }} />);
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test("pressing a toast's action runs it", () => {
  const onPress = jest.fn();
  renderInterface(<ToastOnMount toast={{ message: 'Paid', action: { label: 'Undo', onPress } }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
