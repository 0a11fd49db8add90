import { settlementSchema } from '../../../domain/documents/settlement';
import type { CallableRequest, TripAction } from '../../../domain/protocol/callables';
import { AppError } from '../../../domain/protocol/errors';
import { isHomeCurrencyFixed } from '../../../domain/trips/homeCurrency';
import { getTripCollection, getTripRef } from '../common/collections';
import type { Caller } from '../common/defineCallable';
import { decodeAll, runTransaction, updateSynced } from '../common/documents';
import type { RateFeed } from '../rates/rateFeed';
import { releaseJoinCode, reserveJoinCode } from './joinCodes';
import { renamePlaceholder, undoPlaceholderPick } from './placeholders';
import { removeMember } from './removeMember';
import { assertTripCreator, loadTripContext, type TripContext } from './tripContext';

type TransactionalAction = Exclude<TripAction, { type: 'leaveTrip' | 'removeMember' }>;

async function replaceJoinCode(context: TripContext): Promise<void> {
  const { transaction, trip } = context;
  assertTripCreator(context);
  const joinCode = await reserveJoinCode(transaction, trip.id);
  releaseJoinCode(transaction, trip.joinCode);
  updateSynced(transaction, getTripRef(trip.id), { joinCode });
}

async function setHomeCurrency(context: TripContext, homeCurrency: string): Promise<void> {
  const { transaction, trip } = context;
  assertTripCreator(context);
  const [bills, settlements] = await Promise.all([
    transaction.get(getTripCollection(trip.id, 'bills').where('deleted', '==', false).limit(1)),
    transaction.get(getTripCollection(trip.id, 'settlements')),
  ]);
  if (isHomeCurrencyFixed(bills.size, decodeAll(settlementSchema, settlements))) {
    throw new AppError('homeCurrencyFixed', `trip ${trip.id} has bills or payments`);
  }
  updateSynced(transaction, getTripRef(trip.id), { homeCurrency });
}

async function applyAction(context: TripContext, action: TransactionalAction): Promise<void> {
  switch (action.type) {
    case 'renamePlaceholder':
      return renamePlaceholder(context, action.memberId, action.name);
    case 'undoPlaceholderPick':
      return undoPlaceholderPick(context, action.memberId);
    case 'replaceJoinCode':
      return replaceJoinCode(context);
    case 'setHomeCurrency':
      return setHomeCurrency(context, action.homeCurrency);
  }
}

export async function manageTrip(
  { userId }: Caller,
  { tripId, action }: CallableRequest<'manageTrip'>,
  rateFeeds: readonly RateFeed[],
): Promise<null> {
  if (action.type === 'leaveTrip') {
    await removeMember({ tripId, userId, memberId: null }, rateFeeds);
  } else if (action.type === 'removeMember') {
    await removeMember({ tripId, userId, memberId: action.memberId }, rateFeeds);
  } else {
    await runTransaction(async transaction =>
      applyAction(await loadTripContext(transaction, tripId, userId), action),
    );
  }
  return null;
}
