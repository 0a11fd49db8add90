import { addDays, type CalendarDay, toLocalCalendarDay } from '../../domain/calendarDay';
import type { EmulatorAddress } from '../standIns/emulatorAddress';
import { TEST_LOGINS } from '../standIns/testLogins';
import { closeClients, createAccount } from './clients';
import { seedTrip } from './seedTrip';
import type { BillSeed } from './tripSeed';

export const SAMPLE_LUNCH: BillSeed = {
  merchant: 'Berghaus Alpenblick',
  currency: 'CHF',
  language: 'de',
  payer: 'Alex',
  adjustments: [{ kind: 'tip', amount: 710 }],
  lines: [
    {
      text: 'Käsefondue',
      translation: 'Cheese fondue',
      amount: 5800,
      claimedBy: ['Alex', 'Mia', 'Sam'],
    },
    {
      text: 'Kaffee Crème',
      translation: 'Coffee with cream',
      qty: 3,
      amount: 1440,
      claimedBy: ['Alex'],
      splits: [['Alex', 'Sam']],
    },
    {
      text: 'Gemischter Salat',
      translation: 'Mixed salad',
      qty: 2,
      amount: 1900,
      claimedBy: ['Mia', 'Jo'],
    },
    {
      text: 'Apfelstrudel m. Vanillesauce',
      translation: 'Apple strudel with vanilla sauce',
      amount: 1150,
    },
  ],
};

function listAlpsBills(today: CalendarDay): BillSeed[] {
  return [
    {
      merchant: 'Taxi from the station',
      date: addDays(today, -1),
      currency: 'CHF',
      payer: 'Alex',
      total: 3600,
    },
    { merchant: 'Cable car', date: today, currency: 'CHF', payer: 'Mia', total: 12800 },
    { ...SAMPLE_LUNCH, date: today },
  ];
}

/** Creates the test logins, an open trip in Swiss francs and a settled, archived trip. */
export async function seedSampleData(address: EmulatorAddress): Promise<void> {
  const today = toLocalCalendarDay(Date.now());
  const [alexLogin, miaLogin, joLogin] = TEST_LOGINS;
  const alex = await createAccount(address, alexLogin);
  const mia = await createAccount(address, miaLogin);
  const jo = await createAccount(address, joLogin);

  await seedTrip({
    name: 'Lisbon',
    members: [alex, 'Sam'],
    bills: [
      { merchant: 'Guest house', date: addDays(today, -118), payer: 'Alex', total: 31200 },
      { merchant: 'Tram tickets', date: addDays(today, -114), payer: 'Sam', total: 1360 },
    ],
    payments: [{ from: 'Sam', to: 'Alex', amount: 14920 }],
    isArchived: true,
  });
  await seedTrip({
    name: 'Swiss Alps',
    members: [alex, mia, 'Sam', jo],
    bills: listAlpsBills(today),
  });
  await closeClients();
}
