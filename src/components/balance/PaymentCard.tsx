import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Settlement } from '../../../domain/documents/settlement';
import { type Command, getSettlementId } from '../../../domain/protocol/commands';
import { spacing } from '../../constants/layout';
import { getMemberName } from '../../hooks/balance/ledgerQueries';
import { useFormat } from '../../hooks/useFormat';
import { useSyncStatus } from '../../hooks/useOutbox';
import type { TripLedger } from '../../types/tripLedger';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';
import { SyncMarker } from '../sync/SyncMarker';
import { TransferRow } from './TransferRow';

interface PaymentCardProps {
  ledger: TripLedger;
  payment: Settlement;
  isLocked: boolean;
  onUndo(): void;
}

function recordsPayment(command: Command, payment: Settlement): boolean {
  return command.type === 'recordPayment' && getSettlementId(command) === payment.id;
}

export function PaymentCard({ ledger, payment, isLocked, onUndo }: PaymentCardProps) {
  const { t } = useTranslation(['balance', 'common']);
  const { formatDateTime } = useFormat();
  const syncStatus = useSyncStatus(command => recordsPayment(command, payment));
  const markedText = t(`markedBy.${payment.byMemberId === ledger.ownMemberId ? 'you' : 'member'}`, {
    name: getMemberName(ledger, payment.byMemberId),
    time: formatDateTime(payment.at),
  });

  return (
    <Card style={styles.card}>
      <TransferRow
        ledger={ledger}
        transfer={payment}
        phrase="paid"
        isLocked={isLocked}
        action={{ label: t('common:actions.undo'), icon: Undo2, variant: 'text', onPress: onUndo }}
      />
      <Row wrap justify="space-between" gap={spacing.xs}>
        <IconText icon={Check} iconColor="positive" text={markedText} style={styles.marked} />
        <SyncMarker status={syncStatus} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  marked: { flexShrink: 1 },
});
