import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMemberBalance } from '../../../domain/balances/balances';
import type { Member } from '../../../domain/documents/trip';
import { isActiveMember, isPlaceholder, isTripCreator } from '../../../domain/permissions';
import { spacing } from '../../constants/layout';
import { getBalanceStatus } from '../../hooks/balance/ledgerQueries';
import { useFormat } from '../../hooks/useFormat';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { useSyncStatus } from '../../hooks/useOutbox';
import type { TripLedger } from '../../types/tripLedger';
import { isSameText } from '../../utils/isSameText';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { SyncMarker } from '../sync/SyncMarker';

interface MemberRowProps {
  ledger: TripLedger;
  member: Member;
  isBusy?: boolean;
  /** Omit it when the user can do nothing with the member. */
  onPress?(): void;
}

function getMemberStatus(ledger: TripLedger, member: Member) {
  if (!isActiveMember(member)) {
    return 'left';
  }
  if (isPlaceholder(member)) {
    return 'placeholder';
  }
  if (isTripCreator(ledger, member.id)) {
    return 'creator';
  }
  return isSameText(member.placeholderName ?? member.name, member.name) ? 'joined' : 'joinedAs';
}

export function MemberRow({ ledger, member, isBusy = false, onPress }: MemberRowProps) {
  const { t } = useTranslation('members');
  const getMemberLabel = useMemberLabel(ledger.ownMemberId);
  const syncStatus = useSyncStatus(
    command => command.type === 'addPlaceholder' && command.memberId === member.id,
  );

  const content = (
    <>
      <Avatar member={member} />
      <Row wrap justify="space-between" style={styles.details}>
        <View style={styles.names}>
          <AppText variant="bodyStrong">{getMemberLabel(member)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`status.${getMemberStatus(ledger, member)}`, { name: member.placeholderName })}
          </AppText>
          <SyncMarker status={syncStatus} />
        </View>
        {ledger.bills.length + ledger.balances.payments.length > 0 && (
          <MemberBalance ledger={ledger} member={member} />
        )}
      </Row>
      <View style={styles.indicator}>
        {isBusy && <Spinner />}
        {!isBusy && onPress && <Icon icon={EllipsisVertical} color="textSecondary" size={18} />}
      </View>
    </>
  );

  return onPress ? (
    <Touchable disabled={isBusy} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

function MemberBalance({ ledger, member }: Pick<MemberRowProps, 'ledger' | 'member'>) {
  const { t } = useTranslation('members');
  const { formatMoney } = useFormat();
  const balance = getMemberBalance(ledger.balances, member.id);
  const person = member.id === ledger.ownMemberId ? 'you' : 'member';
  return (
    <View style={styles.balance}>
      <AppText variant="secondary" color="textSecondary" align="right">
        {t(`balance.${person}.${getBalanceStatus(balance)}`)}
      </AppText>
      {balance !== 0 && (
        <AppText
          variant="label"
          color={balance > 0 ? 'positive' : 'negative'}
          align="right"
          tabular
        >
          {formatMoney(Math.abs(balance), ledger.trip.homeCurrency)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.cardGap,
  },
  details: { flex: 1, rowGap: spacing.xs },
  names: { flexGrow: 1, flexBasis: '50%' },
  balance: { maxWidth: '100%', marginLeft: 'auto' },
  indicator: { width: 20, alignItems: 'center', marginHorizontal: -6 },
});
