import { useTranslation } from 'react-i18next';
import type { Transfer } from '../../../domain/documents/settlement';
import type { TripLedger } from '../../types/tripLedger';
import { useFormat } from '../useFormat';
import { getMemberName } from './ledgerQueries';

export type TransferPhrase = 'owes' | 'pays' | 'paid' | 'paidAmount' | 'afterPayment';

function getDirection({ fromMemberId, toMemberId }: Transfer, ownMemberId: string) {
  if (fromMemberId === ownMemberId) {
    return 'fromYou';
  }
  return toMemberId === ownMemberId ? 'toYou' : 'betweenOthers';
}

/** Returns a function that words a transfer for this user, such as "Jo pays you". */
export function useTransferText(ledger: TripLedger) {
  const { t } = useTranslation('balance');
  const { formatMoney } = useFormat();
  return (phrase: TransferPhrase, transfer: Transfer): string =>
    t(`transfer.${phrase}.${getDirection(transfer, ledger.ownMemberId)}`, {
      sender: getMemberName(ledger, transfer.fromMemberId),
      recipient: getMemberName(ledger, transfer.toMemberId),
      amount: formatMoney(transfer.amount, ledger.trip.homeCurrency),
    });
}
