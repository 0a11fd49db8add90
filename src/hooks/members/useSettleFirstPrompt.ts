import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../domain/documents/trip';
import { toErrorInfo } from '../../../domain/protocol/errors';
import { useConfirm } from '../useConfirm';
import { useFormat } from '../useFormat';
import { useToast } from '../useToast';

/**
 * Explains why a member with a balance cannot leave or be removed, and offers to open Balance.
 * `memberName` is omitted when the member is the user.
 */
export function useSettleFirstPrompt(trip: Trip) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { formatMoney } = useFormat();

  async function promptToSettle(balance: number, memberName?: string): Promise<void> {
    const amount = formatMoney(Math.abs(balance), trip.homeCurrency);
    const status = balance > 0 ? 'owed' : 'owing';
    const shouldOpenBalance = await confirm({
      title: t('settleFirst.title'),
      message: memberName
        ? t(`settleFirst.member.${status}`, { name: memberName, amount })
        : t(`settleFirst.you.${status}`, { amount }),
      confirmLabel: t('settleFirst.openBalance'),
      cancelLabel: t('settleFirst.notNow'),
    });
    if (shouldOpenBalance) {
      navigation.navigate('Balance', { tripId: trip.id });
    }
  }

  /** The server may know of a balance that this phone has not seen yet. */
  async function showRemovalError(error: unknown, memberName?: string): Promise<void> {
    const { code, params } = toErrorInfo(error);
    if (code === 'balanceNotZero' && typeof params?.amount === 'number') {
      await promptToSettle(params.amount, memberName);
    } else {
      showError(error);
    }
  }

  return { promptToSettle, showRemovalError };
}
