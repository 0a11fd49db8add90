import type { LineClaims } from '../../../domain/claims/replayClaims';
import { getMaxAvatarCount } from '../../hooks/claim/lineLayout';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { AvatarStack } from '../common/AvatarStack';

interface ClaimerAvatarsProps {
  lineClaims: LineClaims;
  areaWidth: number;
}

/** Those who share a single item or hold whole units. A split shows its members in its own row. */
export function ClaimerAvatars({ lineClaims, areaWidth }: ClaimerAvatarsProps) {
  const { getMember } = useBillScope();
  const claimers = lineClaims.claimers.filter(
    claimer => lineClaims.qty === 1 || claimer.plainUnits > 0,
  );
  const unitCounts = claimers.map(claimer => claimer.plainUnits);
  return (
    <AvatarStack
      key={lineClaims.lineId}
      animated
      members={claimers.map(claimer => getMember(claimer.memberId))}
      countsByMemberId={Object.fromEntries(
        claimers.map(claimer => [claimer.memberId, claimer.plainUnits]),
      )}
      maxCount={getMaxAvatarCount(unitCounts, areaWidth)}
    />
  );
}
