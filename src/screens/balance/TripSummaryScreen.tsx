import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { computeTripSummary } from '../../../domain/balances/tripSummary';
import { BankRatesFootnote, Footnote } from '../../components/balance/Footnote';
import { MemberTotalsCard } from '../../components/balance/MemberTotalsCard';
import { RateNotices } from '../../components/balance/RateNotices';
import { SummaryActions } from '../../components/balance/SummaryActions';
import { SummaryHeader } from '../../components/balance/SummaryHeader';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { TripUnavailable } from '../../components/home/TripUnavailable';
import { moveToFront } from '../../hooks/balance/ledgerQueries';
import { listMemberTotals } from '../../hooks/balance/memberTotals';
import { useTripLedger } from '../../hooks/balance/useTripLedger';
import { useFormat } from '../../hooks/useFormat';
import type { RootScreenProps } from '../../types/navigation';

export function TripSummaryScreen({ route }: RootScreenProps<'TripSummary'>) {
  const { t } = useTranslation('balance');
  const { formatMoney } = useFormat();
  const { tripId } = route.params;
  const ledger = useTripLedger(tripId);

  if (!ledger) {
    return (
      <Screen header={<Header title={t('summary.title')} />}>
        <TripUnavailable tripId={tripId} />
      </Screen>
    );
  }

  const summary = computeTripSummary(ledger.balances);
  const memberTotals = moveToFront(
    listMemberTotals(ledger, summary),
    totals => totals.memberId === ledger.ownMemberId,
  );
  const maxAmount = Math.max(1, ...memberTotals.flatMap(({ paid, used }) => [paid, used]));
  const unassignedText = formatMoney(summary.unassigned, ledger.trip.homeCurrency);

  return (
    <Screen
      header={<SummaryHeader ledger={ledger} summary={summary} memberCount={memberTotals.length} />}
      footer={<SummaryActions ledger={ledger} />}
    >
      <RateNotices ledger={ledger} />
      {memberTotals.map(totals => (
        <MemberTotalsCard
          key={totals.memberId}
          ledger={ledger}
          totals={totals}
          maxAmount={maxAmount}
        />
      ))}
      {summary.unassigned !== 0 && (
        <Footnote icon={Hand} text={t('summary.unassignedNote', { amount: unassignedText })} />
      )}
      <BankRatesFootnote ledger={ledger} />
    </Screen>
  );
}
