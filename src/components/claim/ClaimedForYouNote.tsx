import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LineClaims } from '../../../domain/claims/replayClaims';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/layout';
import { listProxyMemberIds, planRemoveProxyClaims } from '../../../domain/claims/memberClaims';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { Button } from '../common/Button';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';

/** Says who claimed this line for the user. Renders nothing if nobody did. */
export function ClaimedForYouNote({ lineClaims }: { lineClaims: LineClaims }) {
  const { t } = useTranslation('claim');
  const { bill, ownMemberId } = useBillScope();
  const { formatMemberNames } = useBillFormat();
  const submitPlan = useSubmitClaimPlan(lineClaims.lineId);
  const proxyMemberIds = listProxyMemberIds(lineClaims, ownMemberId);
  if (proxyMemberIds.length === 0) {
    return null;
  }

  return (
    <Row style={styles.row}>
      <IconText
        icon={UserCheck}
        text={t('line.claimedForYou', {
          names: formatMemberNames(proxyMemberIds),
          count: proxyMemberIds.length,
        })}
        style={styles.note}
      />
      {bill.status === 'open' && (
        <Button
          label={t('line.notMine')}
          variant="text"
          size="small"
          onPress={() => submitPlan(current => planRemoveProxyClaims(current, ownMemberId))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm, paddingRight: spacing.sm },
  note: { flex: 1, paddingVertical: spacing.sm },
});
