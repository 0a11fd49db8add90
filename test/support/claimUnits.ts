import type { LineClaims } from '../../domain/claims/replayClaims';

/** Returns each claimer's units as text: `{ alex: '3/2' }`. */
export function formatUnits({ claimers }: LineClaims): Record<string, string> {
  return Object.fromEntries(
    claimers.map(({ memberId, units }) => [memberId, `${units.numerator}/${units.denominator}`]),
  );
}
