import type { TripData } from '../../../domain/documents/tripData';
import {
  buildBillData,
  buildEqualBillData,
  buildMembers,
  buildSettlement,
} from '../../../test/support/builders';
import { buildLedger } from '../../../test/support/buildLedger';
import { createI18n } from '../../locales/createI18n';
import { createAmountFormatter } from '../../utils/formatAmount';
import { createDateFormatter } from '../../utils/formatDate';
import { createSummaryText } from './summaryText';

const members = buildMembers(['alex', 'mia']);
const taxi = buildEqualBillData({ id: 'taxi', total: 3000 }, ['alex', 'mia']);

function createText(documents: Partial<TripData>): string {
  const i18n = createI18n('en');
  return createSummaryText(
    buildLedger({ members, ...documents }),
    i18n.getFixedT('en', 'balance'),
    {
      ...createAmountFormatter('en'),
      ...createDateFormatter('en', i18n.t),
    },
  );
}

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2026-02-12') });
});

it("gives the total, each person's figures and the transfers", () => {
  expect(createText({ bills: [taxi] }).split('\n')).toEqual([
    'Swiss Alps (10 Feb)',
    'Total: 30.00 EUR on 1 bill',
    '',
    'Alex paid 30.00 EUR and used 15.00 EUR',
    'Mia paid 0.00 EUR and used 15.00 EUR',
    '',
    'To settle up:',
    'Mia pays Alex 15.00 EUR',
  ]);
});

it('says that a paid trip is settled', () => {
  const text = createText({ bills: [taxi], settlements: [buildSettlement({ amount: 1500 })] });

  expect(text).toMatch(/\n\nAll settled\.$/);
});

it('names the amount that nobody has picked', () => {
  const text = createText({ bills: [buildBillData({ lines: [{ amount: 4000 }] })] });

  expect(text).toContain('40.00 EUR is not split');
});

it('counts the bills that are left out for want of a rate', () => {
  const bill = buildEqualBillData({ currency: 'THB' }, ['mia']);

  expect(createText({ bills: [taxi, bill] })).toContain('1 bill has no exchange rate');
});

it('keeps a name that looks like a message placeholder as typed', () => {
  const name = '{{used}} $t(title) <b>';
  const text = createText({ members: [members[0], { ...members[1], name }], bills: [taxi] });

  expect(text).toContain(`${name} paid 0.00 EUR and used 15.00 EUR`);
});
