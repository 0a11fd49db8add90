import { collection, doc, getDoc, getDocs } from 'firebase/firestore';
import { hasSameParties } from '../../domain/balances/payments';
import { decodeDocument } from '../../domain/documents/decodeDocument';
import { settlementSchema } from '../../domain/documents/settlement';
import { memberSchema, tripSchema } from '../../domain/documents/trip';
import { userSchema } from '../../domain/documents/user';
import { createId } from '../../src/services/createId';
import { createLocalReceipt } from '../standIns/localAppStore';
import { type Account, callFunction } from './clients';
import { seedBill } from './seedBill';
import { sendCommand } from './sendCommand';
import {
  getActingAccount,
  getMemberId,
  type PaymentSeed,
  type SeededTrip,
  type TripSeed,
} from './tripSeed';

async function fetchMemberIds(creator: Account, tripId: string): Promise<Record<string, string>> {
  const snapshot = await getDocs(collection(creator.firestore, 'trips', tripId, 'members'));
  const members = snapshot.docs.map(document => decodeDocument(memberSchema, document));
  members.sort((left, right) => left.colorIndex - right.colorIndex);
  return Object.fromEntries(members.map(member => [member.name, member.id]));
}

async function createTripWithMembers({
  members,
  name = 'Swiss Alps',
  homeCurrency = 'EUR',
}: TripSeed): Promise<SeededTrip> {
  const tripId = createId();
  const [creator, ...otherMembers] = members;
  await callFunction(creator, 'createTrip', { tripId, name, homeCurrency });
  const { joinCode } = decodeDocument(
    tripSchema,
    await getDoc(doc(creator.firestore, 'trips', tripId)),
  );

  for (const member of otherMembers) {
    if (typeof member === 'string') {
      await sendCommand(creator, {
        type: 'addPlaceholder',
        tripId,
        memberId: createId(),
        name: member,
      });
    } else {
      await callFunction(member, 'joinTrip', { joinCode, placeholderId: null });
    }
  }
  const accounts = members.filter(member => typeof member !== 'string');
  const memberIds = await fetchMemberIds(creator, tripId);
  return { id: tripId, name, homeCurrency, joinCode, creator, accounts, memberIds, bills: [] };
}

async function buyTripPass(trip: SeededTrip, buyer: Account): Promise<void> {
  const snapshot = await getDoc(doc(buyer.firestore, 'users', buyer.userId));
  const receipt = createLocalReceipt({
    transactionId: createId(),
    product: 'tripPass',
    storeAccountToken: decodeDocument(userSchema, snapshot).storeAccountToken,
    state: 'purchased',
  });
  await callFunction(buyer, 'verifyPurchase', { receipt, tripId: trip.id });
}

/** Records a payment. It pins no exchange rates. */
export async function seedPayment(
  trip: SeededTrip,
  { from, to, amount }: PaymentSeed,
): Promise<void> {
  const account = getActingAccount(trip, from);
  const transfer = {
    fromMemberId: getMemberId(trip, from),
    toMemberId: getMemberId(trip, to),
    amount,
  };
  const snapshot = await getDocs(collection(account.firestore, 'trips', trip.id, 'settlements'));
  const priorPayments = snapshot.docs
    .map(document => decodeDocument(settlementSchema, document))
    .filter(settlement => hasSameParties(settlement, transfer));
  await sendCommand(account, {
    type: 'recordPayment',
    tripId: trip.id,
    transfer,
    priorPaymentCount: priorPayments.length,
    rateDatesByBillId: {},
  });
}

/** Creates a trip as its members would: through the callable functions and the security rules. */
export async function seedTrip(seed: TripSeed): Promise<SeededTrip> {
  const trip = await createTripWithMembers(seed);
  for (const billSeed of seed.bills ?? []) {
    trip.bills.push(await seedBill(trip, billSeed));
  }
  for (const paymentSeed of seed.payments ?? []) {
    await seedPayment(trip, paymentSeed);
  }
  if (seed.passBuyer) {
    await buyTripPass(trip, getActingAccount(trip, seed.passBuyer));
  }
  if (seed.isArchived) {
    await sendCommand(trip.creator, {
      type: 'updateTrip',
      tripId: trip.id,
      changes: { status: 'archived' },
    });
  }
  return trip;
}
