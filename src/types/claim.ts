import type { ClaimPlan } from '../../domain/claims/planClaims';
import type { LineClaims } from '../../domain/claims/replayClaims';

export interface BillKey {
  tripId: string;
  billId: string;
}

export interface LineKey extends BillKey {
  lineId: string;
}

/** Runs on the line's claims at the time of the tap, which can be newer than those on screen. */
export type ClaimPlanner = (lineClaims: LineClaims) => ClaimPlan | null;

/** refused: the line or the bill no longer allows the tap. forbidden: the user lacks permission. */
export type ClaimOutcome = 'submitted' | 'refused' | 'forbidden';
