import type { TFunction } from 'i18next';
import { computeSimplifiedTransfers } from '../../../domain/balances/simplifiedTransfers';
import { computeTripSummary, getTripDates } from '../../../domain/balances/tripSummary';
import type { TripLedger } from '../../types/tripLedger';
import type { useFormat } from '../useFormat';
import { getMemberName } from './ledgerQueries';
import { listMemberTotals } from './memberTotals';

type Formatters = Pick<ReturnType<typeof useFormat>, 'formatMoney' | 'formatDayRange'>;

/** Writes the summary for a group chat: plain text that names everyone, the sender too. */
export function createSummaryText(
  ledger: TripLedger,
  t: TFunction<'balance'>,
  { formatMoney, formatDayRange }: Formatters,
): string {
  const { trip, balances } = ledger;
  const summary = computeTripSummary(balances);
  const dates = getTripDates(ledger.bills);
  const formatHomeMoney = (amount: number) => formatMoney(amount, trip.homeCurrency);

  const headLines = [
    dates ? `${trip.name} (${formatDayRange(dates.firstDay, dates.lastDay)})` : trip.name,
    t('summaryText.total', { amount: formatHomeMoney(summary.total), count: summary.billCount }),
  ];
  if (summary.unassigned !== 0) {
    headLines.push(t('summary.unassignedNote', { amount: formatHomeMoney(summary.unassigned) }));
  }
  if (balances.billsMissingRate.length > 0) {
    headLines.push(t('summaryText.missingRate', { count: balances.billsMissingRate.length }));
  }

  const memberLines = listMemberTotals(ledger, summary).map(({ member, paid, used }) =>
    t('summaryText.member', {
      name: member.name,
      paid: formatHomeMoney(paid),
      used: formatHomeMoney(used),
    }),
  );

  const transferLines = computeSimplifiedTransfers(balances).map(transfer =>
    t('summaryText.transfer', {
      sender: getMemberName(ledger, transfer.fromMemberId),
      recipient: getMemberName(ledger, transfer.toMemberId),
      amount: formatHomeMoney(transfer.amount),
    }),
  );
  const transfersTitle = t(
    transferLines.length > 0 ? 'summaryText.transfersTitle' : 'summaryText.settled',
  );

  return [headLines, memberLines, [transfersTitle, ...transferLines]]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
