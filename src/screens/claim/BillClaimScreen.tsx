import { ActingMemberNotice } from '../../components/claim/ActingMemberNotice';
import { BillScopeProvider } from '../../components/claim/BillScopeProvider';
import { ClaimFooter } from '../../components/claim/ClaimFooter';
import { ClaimHeader } from '../../components/claim/ClaimHeader';
import { LineList } from '../../components/claim/LineList';
import { PinnedNotices } from '../../components/claim/PinnedNotices';
import { UnavailableScreen } from '../../components/claim/UnavailableScreen';
import { Screen } from '../../components/common/Screen';
import { useActingMember } from '../../hooks/claim/useActingMember';
import { useClaimAnnouncements } from '../../hooks/claim/useClaimAnnouncements';
import { useLiveTrip } from '../../hooks/useTripData';
import type { RootScreenProps } from '../../types/navigation';

export function BillClaimScreen({ route }: RootScreenProps<'BillClaim'>) {
  const { tripId, billId, lineId } = route.params;
  useLiveTrip(tripId);
  return (
    <BillScopeProvider
      tripId={tripId}
      billId={billId}
      fallback={<UnavailableScreen tripId={tripId} />}
    >
      <BillClaimLayout highlightedLineId={lineId} />
    </BillScopeProvider>
  );
}

function BillClaimLayout({ highlightedLineId }: { highlightedLineId?: string }) {
  const { actingMemberId, setActingMemberId } = useActingMember();
  useClaimAnnouncements();
  return (
    <Screen
      scrollable={false}
      header={<ClaimHeader actingMemberId={actingMemberId} onSelectMember={setActingMemberId} />}
      footer={<ClaimFooter actingMemberId={actingMemberId} />}
    >
      <LineList actingMemberId={actingMemberId} highlightedLineId={highlightedLineId} />
      <PinnedNotices />
      <ActingMemberNotice actingMemberId={actingMemberId} onSelectMember={setActingMemberId} />
    </Screen>
  );
}
