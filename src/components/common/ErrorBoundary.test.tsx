import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInterface } from '../../../test/support/renderInterface';
import { Button } from './Button';

const renderError = new Error('render failed');

function CrashButton() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) {
    throw renderError;
  }
  return <Button label="Crash" onPress={() => setShouldThrow(true)} />;
}

// React logs every error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a render error reaches the crash reporter', () => {
  const { crashReporter } = renderInterface(<CrashButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Crash' }));
  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError, { source: 'errorBoundary' });
});

test('restarting mounts the children with their initial state', () => {
  renderInterface(<CrashButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Crash' }));
  fireEvent.press(screen.getByRole('button', { name: 'Restart Tabaway' }));
  expect(screen.getByRole('button', { name: 'Crash' })).toBeOnTheScreen();
});
