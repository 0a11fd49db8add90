import Divide from 'lucide-react-native/icons/divide';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitEqually } from '../../../domain/bills/equalShares';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { MultiMemberPickerSheet } from '../common/MultiMemberPickerSheet';
import type { SheetControlProps } from '../common/Sheet';

interface CloseBillSheetProps extends SheetControlProps {
  unclaimedUnitCount: number;
  unclaimedAmount: number;
  onCloseBill(unclaimedSharedBy: string[]): void;
}

/** Asks who pays for the unclaimed units of a bill that is about to close. */
export function CloseBillSheet({
  unclaimedUnitCount,
  unclaimedAmount,
  onCloseBill,
  ...sheetProps
}: CloseBillSheetProps) {
  const { t } = useTranslation('claim');
  const { bill, activeMembers, activeMemberIds, ownMemberId, getMember } = useBillScope();
  const { formatMoney } = useBillFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [equalShare] = splitEqually(unclaimedAmount, activeMemberIds).shares;

  const leaveAction: SheetAction = {
    label:
      bill.payerMemberId === ownMemberId
        ? t('close.leaveWithYou')
        : t('close.leaveWithPayer', { name: getMember(bill.payerMemberId).name }),
    description: t('close.leaveDescription'),
    icon: Wallet,
    onPress: () => onCloseBill([]),
  };
  const shareActions: SheetAction[] = [
    {
      label: t('close.shareEqually'),
      description: t('close.shareDescription', {
        count: activeMemberIds.length,
        amount: formatMoney(equalShare?.amount ?? 0),
      }),
      icon: Divide,
      onPress: () => onCloseBill([...activeMemberIds]),
    },
    {
      label: t('close.shareAmongSome'),
      description: t('close.shareAmongSomeDescription'),
      icon: Users,
      onPress: () => setIsPickerOpen(true),
    },
  ];

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('close.title', { count: unclaimedUnitCount })}
        message={t('close.message', { amount: formatMoney(unclaimedAmount) })}
        actions={activeMemberIds.length > 1 ? [leaveAction, ...shareActions] : [leaveAction]}
      />
      <MultiMemberPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('close.pickerTitle')}
        members={activeMembers}
        ownMemberId={ownMemberId}
        initialMemberIds={activeMemberIds}
        getConfirmLabel={() => t('close.pickerConfirm')}
        onConfirm={onCloseBill}
      />
    </>
  );
}
