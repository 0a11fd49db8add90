import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transfer } from '../../../domain/documents/settlement';
import { canManagePayment } from '../../../domain/permissions';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/layout';
import { type TransferPhrase, useTransferText } from '../../hooks/balance/useTransferText';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Button, type ButtonAction } from '../common/Button';
import type { ButtonVariant } from '../common/buttonVariants';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

const AVATARS_WIDTH = 58;
const PENCIL_SIZE = 14;
const PENCIL_GAP = 6;
/** An upper estimate of the mean character width in the `bodyStrong` variant. */
const CHARACTER_WIDTH = 9;

interface TransferRowProps {
  ledger: TripLedger;
  transfer: Transfer;
  /** A `paid` row is struck through. */
  phrase: Extract<TransferPhrase, 'owes' | 'pays' | 'paid'>;
  /** Shown only to a member who may record or undo this transfer. */
  action?: ButtonAction & { variant: ButtonVariant };
  /** Makes the amount a button, for the same members. */
  onEditAmount?(): void;
  /** Disables the buttons without dimming them. */
  isLocked?: boolean;
}

export function TransferRow({
  ledger,
  transfer,
  phrase,
  action,
  onEditAmount,
  isLocked,
}: TransferRowProps) {
  const { t } = useTranslation('balance');
  const { formatMoney } = useFormat();
  const fontScale = useFontScale();
  const describeTransfer = useTransferText(ledger);
  const title = describeTransfer(phrase, transfer);
  const amountText = formatMoney(transfer.amount, ledger.trip.homeCurrency);
  const description = `${title}, ${amountText}`;
  const isPaid = phrase === 'paid';
  const canManage = canManagePayment(ledger, ledger.ownMemberId, transfer);
  const isEditable = canManage && onEditAmount !== undefined;
  const parties = [transfer.fromMemberId, transfer.toMemberId].flatMap(
    memberId => ledger.membersById.get(memberId) ?? [],
  );
  // Long names wrap beside the action. An amount never wraps: the action moves beneath it.
  const amountWidth = amountText.length * CHARACTER_WIDTH * fontScale + PENCIL_GAP + PENCIL_SIZE;
  const summaryStyle = [styles.summary, { flexBasis: AVATARS_WIDTH + amountWidth }];

  const summary = (
    <>
      <View aria-hidden>
        <AvatarStack members={parties} />
      </View>
      <View style={styles.texts}>
        <AppText variant="secondary" color="textSecondary" strikethrough={isPaid}>
          {title}
        </AppText>
        <Row gap={PENCIL_GAP}>
          <AppText
            variant="bodyStrong"
            color={isPaid ? 'textSecondary' : 'text'}
            strikethrough={isPaid}
            style={styles.amount}
          >
            {amountText}
          </AppText>
          {isEditable && <Icon icon={Pencil} color="accentText" size={PENCIL_SIZE} />}
        </Row>
      </View>
    </>
  );

  return (
    <Row wrap role="group" aria-label={description} style={styles.row}>
      {isEditable ? (
        <Touchable
          aria-label={`${t('partPayment.title')}: ${description}`}
          disabled={isLocked}
          onPress={() => onEditAmount()}
          style={summaryStyle}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible style={summaryStyle}>
          {summary}
        </View>
      )}
      {action && canManage && (
        <Button
          {...action}
          size="small"
          aria-label={`${action.label}: ${description}`}
          disabled={isLocked}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', columnGap: spacing.xs },
  summary: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  amount: { flexShrink: 1 },
  action: { marginLeft: 'auto', opacity: 1 },
});
