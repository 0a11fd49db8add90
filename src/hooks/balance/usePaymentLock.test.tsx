import { act, renderHook } from '@testing-library/react-native';
import { PAYMENT_LOCK_DURATION_MS, usePaymentLock } from './usePaymentLock';

const payment = { id: 'payment-1' };

beforeEach(() => {
  jest.useFakeTimers();
});

it('does not lock for an equal list of payments', () => {
  const { result, rerender } = renderHook(usePaymentLock, { initialProps: [payment] });

  rerender([{ ...payment }]);

  expect(result.current).toBe(false);
});

it('locks when a payment is recorded', () => {
  const { result, rerender } = renderHook(usePaymentLock, { initialProps: [] });

  rerender([payment]);

  expect(result.current).toBe(true);
});

it('locks when a payment is undone', () => {
  const { result, rerender } = renderHook(usePaymentLock, { initialProps: [payment] });

  rerender([]);

  expect(result.current).toBe(true);
});

it('unlocks after the lock duration', () => {
  const { result, rerender } = renderHook(usePaymentLock, { initialProps: [] });
  rerender([payment]);

  act(() => jest.advanceTimersByTime(PAYMENT_LOCK_DURATION_MS));

  expect(result.current).toBe(false);
});
