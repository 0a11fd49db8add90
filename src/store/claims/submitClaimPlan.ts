import type { ClaimPlan } from '../../../domain/claims/planClaims';
import { canRemoveClaim } from '../../../domain/permissions';
import type { Command } from '../../../domain/protocol/commands';
import { createId } from '../../services/createId';
import type { ClaimOutcome, ClaimPlanner, LineKey } from '../../types/claim';
import type { AppThunk } from '../createStore';
import { submitCommand } from '../outbox/outboxThunks';
import { selectBillData, selectOwnMemberId, selectTripData } from '../selectors/tripSelectors';
import { selectLineBreakdown } from './claimSelectors';

function buildCommands(lineKey: LineKey, plan: ClaimPlan, ownMemberId: string): Command[] {
  const removals = plan.claimsToRemove.map((claim): Command => {
    const type = claim.byMemberId === ownMemberId ? 'removeOwnClaim' : 'removeClaim';
    return { type, ...lineKey, claimId: claim.id };
  });
  if (plan.claimsToAdd.length === 0) {
    return removals;
  }
  const claims = plan.claimsToAdd.map(claim => ({ ...claim, id: createId() }));
  return [{ type: 'addClaims', ...lineKey, byMemberId: ownMemberId, claims }, ...removals];
}

/**
 * Plans a tap on the current state and queues its commands before returning, so taps that come
 * faster than rendering build on each other. Rejects only if storage fails.
 */
export function submitClaimPlan(
  lineKey: LineKey,
  planClaims: ClaimPlanner,
): AppThunk<Promise<ClaimOutcome>> {
  return async (dispatch, getState) => {
    const state = getState();
    const tripData = selectTripData(state, lineKey.tripId);
    const ownMemberId = selectOwnMemberId(state, lineKey.tripId);
    const bill = selectBillData(state, lineKey.tripId, lineKey.billId)?.bill;
    const lineBreakdown = selectLineBreakdown(state, lineKey);
    const plan = lineBreakdown && planClaims(lineBreakdown.lineClaims);
    if (!tripData || !ownMemberId || bill?.status !== 'open' || !plan) {
      return 'refused';
    }
    if (!plan.claimsToRemove.every(claim => canRemoveClaim(tripData, ownMemberId, bill, claim))) {
      return 'forbidden';
    }
    const commands = buildCommands(lineKey, plan, ownMemberId);
    await Promise.all(commands.map(command => dispatch(submitCommand(command))));
    return 'submitted';
  };
}
