import { createSignedInStore } from '../../../test/support/createSignedInStore';
import { sendCommand } from '../../services/firebase/sendCommand';
import { submitCommand } from '../outbox/outboxThunks';
import { startOutboxSender } from './startOutboxSender';

jest.mock('../../services/firebase/sendCommand', () => ({ sendCommand: jest.fn() }));
jest.useFakeTimers();

test.each([
  ['sent', 'four server crashes', Array(4).fill('unknown')],
  ['rejected', 'five server crashes', Array(5).fill('unknown')],
  ['sent', 'network errors and one server crash', [...Array(8).fill('unavailable'), 'unknown']],
  ['rejected', 'one refusal', ['notBillManager']],
])('a command is %s after %s', async (expectedStatus, _name, errorCodes) => {
  const context = createSignedInStore({});
  sendCommand.mockReset();
  errorCodes.forEach(code => sendCommand.mockRejectedValueOnce({ code }));
  const stopSender = startOutboxSender(context);

  context.store.dispatch(submitCommand({ type: 'reopenBill', tripId: 'trip-1', billId: 'bill-1' }));
  await jest.runAllTimersAsync();
  stopSender();

  expect(context.store.getState().outbox[0].status).toBe(expectedStatus);
});
