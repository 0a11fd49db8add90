import { runSimulation } from './support/simulation';

const SEED_COUNT = Number(process.env.TABAWAY_SIMULATION_SEEDS ?? 1);
const ACTION_COUNT = Number(process.env.TABAWAY_SIMULATION_ACTIONS ?? 200);
const TIMEOUT_MS = 600_000;

/** The reasons for which an action that a phone offered can be out of date. */
const EXPECTED_REJECTION_CODES = ['billClosed', 'billNotFound', 'revisionConflict'];

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(seeds)(
  `seed %i: each of ${ACTION_COUNT} actions is applied once or shown as not synced`,
  async seed => {
    const result = await runSimulation(seed, ACTION_COUNT);

    expect(result.violations).toEqual([]);
    expect(EXPECTED_REJECTION_CODES).toEqual(expect.arrayContaining(result.rejectionCodes));
    expect(result.clientBalances).toEqual(Array(6).fill(result.serverBalances));
  },
  TIMEOUT_MS,
);
