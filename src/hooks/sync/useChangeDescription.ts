import { useTranslation } from 'react-i18next';
import type { Command } from '../../../domain/protocol/commands';
import { selectTripData } from '../../store/selectors/tripSelectors';
import { useAppSelector } from '../useAppStore';
import { useFormat } from '../useFormat';
import { useTranslationLanguage } from '../useSession';

/** Says what `command` does (`title`), and in which trip and bill (`context`). */
export function useChangeDescription(command: Command): { title: string; context: string } {
  const { t } = useTranslation('sync');
  const { formatMoney, formatNameList } = useFormat();
  const language = useTranslationLanguage();
  const tripData = useAppSelector(state =>
    'tripId' in command ? selectTripData(state, command.tripId) : undefined,
  );
  const billData = tripData?.bills.find(
    ({ bill }) => 'billId' in command && bill.id === command.billId,
  );

  function getMemberName(memberId: string): string {
    return tripData?.members.find(member => member.id === memberId)?.name ?? t('change.someone');
  }

  function getTitle(): string {
    switch (command.type) {
      case 'createBill':
      case 'editBill':
        return t(`change.${command.type}`, { bill: command.content.bill.merchant });
      case 'addClaims': {
        const names = formatNameList(command.claims.map(claim => getMemberName(claim.memberId)));
        const line = billData?.lines.find(({ id }) => id === command.lineId);
        return line
          ? t('change.addClaims', { names, line: line.translations[language] ?? line.textOriginal })
          : t('change.addClaimsOnDeletedLine', { names });
      }
      case 'removeOwnClaim':
        return t('change.removeClaim');
      case 'addPlaceholder':
        return t('change.addPlaceholder', { name: command.name });
      case 'recordPayment':
        return tripData
          ? t('change.recordPayment', {
              from: getMemberName(command.transfer.fromMemberId),
              to: getMemberName(command.transfer.toMemberId),
              amount: formatMoney(
                command.transfer.amount,
                command.homeCurrency ?? tripData.trip.homeCurrency,
              ),
            })
          : t('change.recordPaymentOnRemovedTrip');
      default:
        return t(`change.${command.type}`);
    }
  }

  const context = [tripData?.trip.name, billData?.bill.merchant].filter(Boolean).join(' · ');
  return { title: getTitle(), context };
}
