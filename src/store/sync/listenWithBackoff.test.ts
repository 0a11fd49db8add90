import { listenWithBackoff } from './listenWithBackoff';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startListener() {
  const observers = [];
  const subscribe = observer => {
    observers.push(observer);
    return jest.fn();
  };
  const stop = listenWithBackoff({ reportError: jest.fn() }, subscribe, jest.fn());

  /** Fails the current listener, and returns the delay until the next one starts. */
  function measureRetryDelay() {
    const startTime = Date.now();
    observers.at(-1).onError(new Error('stream closed'));
    jest.runOnlyPendingTimers();
    return Date.now() - startTime;
  }
  return { observers, stop, measureRetryDelay };
}

test('doubles the delay with each failure, up to 30 s', () => {
  const { measureRetryDelay } = startListener();

  const delays = Array.from({ length: 8 }, measureRetryDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay after a delivery', () => {
  const { observers, measureRetryDelay } = startListener();
  measureRetryDelay();
  measureRetryDelay();

  observers.at(-1).onValue('value');

  expect(measureRetryDelay()).toBe(500);
});

test('does not resubscribe after it was stopped', () => {
  const { observers, stop } = startListener();
  observers[0].onError(new Error('stream closed'));

  stop();
  jest.runAllTimers();

  expect(observers).toHaveLength(1);
});
