import { randomUUID } from 'node:crypto';
import { computeBalances, getMemberBalance } from '../../domain/balances/balances';
import { createRateTable } from '../../domain/rates/rateTable';
import { runReadOnlyTransaction } from '../../functions/src/common/documents';
import { loadBalanceData } from '../../functions/src/trips/loadBalanceData';
import { buildRandomTrip } from '../support/randomTrip';
import { seedTripDocuments } from './support/documents';

test.each([1, 2, 3])('gives each member the balance of the whole trip, seed %i', async seed => {
  const { tripData, rates } = buildRandomTrip({ seed, billCount: 32, paymentCount: 4 });
  const { members, bills, settlements } = tripData;
  const trip = { ...tripData.trip, id: randomUUID() };
  const rateTable = createRateTable(rates);
  await seedTripDocuments(trip.id, {
    settlements,
    bills: bills.map(({ bill }) => bill),
    lines: bills.flatMap(({ lines }) => lines),
    shares: bills.flatMap(({ shares }) => shares),
    claims: bills.flatMap(({ claims }) => claims),
  });

  const balancesByMemberId = new Map();
  for (const { id } of members) {
    const balanceData = await runReadOnlyTransaction(transaction =>
      loadBalanceData({ transaction, trip, members }, id),
    );
    balancesByMemberId.set(id, getMemberBalance(computeBalances(balanceData, rateTable), id));
  }

  expect(balancesByMemberId).toEqual(computeBalances(tripData, rateTable).balancesByMemberId);
});
