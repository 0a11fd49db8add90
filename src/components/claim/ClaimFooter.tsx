import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useBillActions } from '../../hooks/claim/useBillActions';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useBillBreakdown } from '../../hooks/claim/useBreakdown';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { CloseBillSheet } from './CloseBillSheet';
import { MemberPartButton } from './MemberPartButton';

/** The pinned totals, with "Close bill" for a member who can close it and "Done" for the others. */
export function ClaimFooter({ actingMemberId }: { actingMemberId: string }) {
  const { t } = useTranslation(['claim', 'common']);
  const { bill, canManage } = useBillScope();
  const { closeBill } = useBillActions();
  const navigation = useNavigation();
  const breakdown = useBillBreakdown();
  const isNarrowWindow = useIsNarrowWindow();
  const [isCloseSheetOpen, setIsCloseSheetOpen] = useState(false);
  if (!breakdown) {
    return null;
  }

  const { progress, costsByMemberId, unclaimedUnitCount, unclaimedAmount } = breakdown;
  const canClose = canManage && bill.status === 'open';
  const requestClosing = () => (unclaimedUnitCount > 0 ? setIsCloseSheetOpen(true) : closeBill([]));

  return (
    <>
      <ProgressBar value={progress} max={1} label={t('part.progress')} />
      <Row wrap gap={spacing.sm}>
        <MemberPartButton
          memberId={actingMemberId}
          cost={costsByMemberId.get(actingMemberId)}
          style={styles.part}
        />
        <Button
          label={canClose ? t('close.action') : t('common:actions.done')}
          size={isNarrowWindow ? 'small' : 'large'}
          onPress={canClose ? requestClosing : navigation.goBack}
          style={styles.button}
        />
      </Row>
      <CloseBillSheet
        visible={isCloseSheetOpen}
        onClose={() => setIsCloseSheetOpen(false)}
        unclaimedUnitCount={unclaimedUnitCount}
        unclaimedAmount={unclaimedAmount}
        onCloseBill={closeBill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The part takes nearly all spare width. The button grows only when it wraps to its own row.
  part: { flexGrow: 100, flexBasis: '50%' },
  button: { flexGrow: 1, minWidth: 88 },
});
