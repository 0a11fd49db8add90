import { act, renderHook } from '@testing-library/react-native';
import { useInvitationScanner } from './useInvitationScanner';

function scanFrames(texts: string[]) {
  const onCode = jest.fn();
  const { result } = renderHook(() => useInvitationScanner(onCode));
  act(() => result.current.startScanning());
  act(() => texts.forEach(text => result.current.handleScan(text)));
  return { onCode, scanner: result.current };
}

test('reports an invitation once, although the camera sees it in several frames', () => {
  const { onCode } = scanFrames(Array(3).fill('https://links.example.com/join/K7M2QX'));
  expect(onCode.mock.calls).toEqual([['K7M2QX']]);
});

test('keeps scanning after a QR code that is not an invitation', () => {
  const { onCode, scanner } = scanFrames(['TABLE7']);
  expect(onCode).not.toHaveBeenCalled();
  expect(scanner).toMatchObject({ status: 'scanning', hasSeenOtherCode: true });
});
