import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { BillNotices } from '../../components/claim/BillNotices';
import { BillScopeProvider } from '../../components/claim/BillScopeProvider';
import { BreakdownHeader } from '../../components/claim/BreakdownHeader';
import { MemberCostList } from '../../components/claim/MemberCostList';
import { UnavailableScreen } from '../../components/claim/UnavailableScreen';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useBillActions } from '../../hooks/claim/useBillActions';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useLiveTrip } from '../../hooks/useTripData';
import type { RootScreenProps } from '../../types/navigation';

export function BillBreakdownScreen(screenProps: RootScreenProps<'BillBreakdown'>) {
  const { tripId, billId } = screenProps.route.params;
  useLiveTrip(tripId);
  return (
    <BillScopeProvider
      tripId={tripId}
      billId={billId}
      fallback={<UnavailableScreen tripId={tripId} />}
    >
      <BillBreakdownLayout {...screenProps} />
    </BillScopeProvider>
  );
}

function BillBreakdownLayout({ route, navigation }: RootScreenProps<'BillBreakdown'>) {
  const { t } = useTranslation('claim');
  const { bill, billKey, canManage } = useBillScope();
  const { editBill } = useBillActions();

  const footer =
    bill.kind === 'receipt' ? (
      <Button
        label={t('menu.lines')}
        icon={ReceiptText}
        variant="tint"
        onPress={() => navigation.popTo('BillClaim', billKey)}
      />
    ) : (
      canManage && <Button label={t('menu.edit')} icon={Pencil} variant="tint" onPress={editBill} />
    );

  return (
    <Screen header={<BreakdownHeader />} footer={footer}>
      <SyncBanner {...billKey} />
      <BillNotices />
      <MemberCostList selectedMemberId={route.params.memberId} />
    </Screen>
  );
}
