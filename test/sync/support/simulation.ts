import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { seedTrip } from '../../../dev/seed/seedTrip';
import { computeBalances } from '../../../domain/balances/balances';
import type { TripData } from '../../../domain/documents/tripData';
import { getAccountPrefix, OUTBOX_PREFIX } from '../../../src/store/persistence/storageKeys';
import { createUser } from '../../support/clients';
import { createRandom, type Random } from '../../support/randomTrip';
import { auditCommands, type Submission } from './auditCommands';
import { buildRandomCommand } from './randomCommand';
import { fetchServerTripData } from './serverTrip';
import { startSyncClient, type SyncClient } from './syncClient';
import { waitUntil } from './waitUntil';

const MEMBER_NAMES = ['Alex', 'Mia', 'Sam', 'Jo', 'Kim', 'Lou'];
const FAULT_PROBABILITY = 0.08;
const RECOVERY_PROBABILITY = 0.3;
const MAX_PAUSE_MS = 40;
/** The emulator resends a listener's whole result on each write, so a backlog would only grow. */
const ACTIONS_PER_BACKGROUND_PHASE = 150;

/** Restarts the app with one of its acknowledged commands pending again. */
async function repeatEarlierCommand(random: Random, client: SyncClient, submissions: Submission[]) {
  const { userId } = client.account;
  const queuedIds = client.getOutbox().map(entry => entry.id);
  const acknowledged = random.pickItem(
    submissions.filter(({ entry, ...sender }) => {
      return sender.userId === userId && !queuedIds.includes(entry.id);
    }),
  );
  await client.kill();
  if (acknowledged) {
    const key = getAccountPrefix(userId) + OUTBOX_PREFIX + acknowledged.entry.id;
    client.storage.values.set(key, JSON.stringify({ ...acknowledged.entry, sequence: 0 }));
  }
  await client.start();
}

function restoreConnection(client: SyncClient) {
  client.resetConnections();
  client.setOnline(true);
}

function getBalances(tripData: TripData) {
  return Object.fromEntries(computeBalances(tripData, new Map()).balancesByMemberId);
}

/**
 * Six clients perform `actionCount` random actions while their connections fail. The seed fixes
 * the random choices; the order in which requests reach the server varies between runs.
 */
export async function runSimulation(seed: number, actionCount: number) {
  const random = createRandom(seed);
  const [creator, ...otherUsers] = await Promise.all(
    MEMBER_NAMES.map(displayName => createUser({ displayName })),
  );
  const trip = await seedTrip({ members: [creator, ...otherUsers, 'Placeholder'] });
  const clients = await Promise.all(trip.accounts.map(user => startSyncClient(user, trip.id)));
  const disconnectedClients = new Set<SyncClient>();
  const submissions: Submission[] = [];
  const faults: ((client: SyncClient) => unknown)[] = [
    client => client.restart(),
    client => repeatEarlierCommand(random, client, submissions),
    client => client.resetConnections(),
    client => {
      disconnectedClients.add(client);
      client.setOnline(false);
    },
    client => {
      disconnectedClients.add(client);
      client.dropReplies();
    },
  ];

  async function performAction(client: SyncClient) {
    const { userId, displayName } = client.account;
    const tripData = client.getTripData(trip.id);
    const command = buildRandomCommand({ random, tripData, memberId: trip.memberIds[displayName] });
    const storageWrite = client.submitCommand(command);
    submissions.push({ userId, entry: client.getOutbox().at(-1) });
    await storageWrite;
    await delay(random.nextInteger(0, MAX_PAUSE_MS));

    if (random.nextBoolean(FAULT_PROBABILITY)) {
      await random.pickItem(faults)(client);
    } else if (random.nextBoolean(RECOVERY_PROBABILITY) && disconnectedClients.delete(client)) {
      restoreConnection(client);
    }
  }

  try {
    for (let actionIndex = 0; actionIndex < actionCount; actionIndex++) {
      if (actionIndex % ACTIONS_PER_BACKGROUND_PHASE === 0) {
        const connectedClients = clients.filter(client => !disconnectedClients.has(client));
        await Promise.all(connectedClients.map(client => client.sendInBackground()));
      }
      await performAction(random.pickItem(clients));
    }
    disconnectedClients.forEach(restoreConnection);
    await Promise.all(clients.map(client => client.waitForOutbox()));

    const serverBalances = getBalances(await fetchServerTripData(trip.id));
    const listClientBalances = () =>
      clients.map(client => getBalances(client.getTripData(trip.id)));
    await waitUntil("every client shows the server's balances", () =>
      listClientBalances().every(balances => isDeepStrictEqual(balances, serverBalances)),
    );

    const rejectedEntries = clients.flatMap(client => client.getOutbox());
    const rejectedEntryIds = new Set(rejectedEntries.map(entry => entry.id));
    return {
      serverBalances,
      clientBalances: listClientBalances(),
      rejectionCodes: rejectedEntries.map(entry => entry.error.code),
      violations: [
        ...(await auditCommands(trip.id, submissions, rejectedEntryIds)),
        ...clients.flatMap(client => client.reportedErrors.map(String)),
      ],
    };
  } finally {
    await Promise.all(clients.map(client => client.kill()));
  }
}
