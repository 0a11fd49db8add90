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
import { Row } from '../common/Row';

const AVATARS_WIDTH = 58;
/** An upper estimate of the mean character width in the `bodyStrong` variant. */
const CHARACTER_WIDTH = 9;

interface TransferAction extends ButtonAction {
  variant: ButtonVariant;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
}

interface TransferRowProps {
  ledger: TripLedger;
  transfer: Transfer;
  /** A `paid` row is struck through. */
  phrase: Extract<TransferPhrase, 'owes' | 'pays' | 'paid'>;
  /** Shown only to a member who may record or undo this transfer. */
  actions?: readonly TransferAction[];
  /** Disables the actions without dimming them. */
  isLocked?: boolean;
}

export function TransferRow({ ledger, transfer, phrase, actions, isLocked }: TransferRowProps) {
  const { formatMoney } = useFormat();
  const fontScale = useFontScale();
  const describeTransfer = useTransferText(ledger);
  const title = describeTransfer(phrase, transfer);
  const amountText = formatMoney(transfer.amount, ledger.trip.homeCurrency);
  const description = `${title}, ${amountText}`;
  const isPaid = phrase === 'paid';
  const parties = [transfer.fromMemberId, transfer.toMemberId].flatMap(
    memberId => ledger.membersById.get(memberId) ?? [],
  );
  // Long names wrap beside the actions. An amount never wraps: the actions move beneath it.
  const flexBasis = AVATARS_WIDTH + amountText.length * CHARACTER_WIDTH * fontScale;

  return (
    <Row wrap style={styles.row}>
      <Row accessible role="group" aria-label={description} style={[styles.summary, { flexBasis }]}>
        <View aria-hidden>
          <AvatarStack members={parties} />
        </View>
        <View style={styles.texts}>
          <AppText variant="secondary" color="textSecondary" strikethrough={isPaid}>
            {title}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={isPaid ? 'textSecondary' : 'text'}
            strikethrough={isPaid}
          >
            {amountText}
          </AppText>
        </View>
      </Row>
      {actions && canManagePayment(ledger, ledger.ownMemberId, transfer) && (
        <Row wrap justify="flex-end" style={styles.actions}>
          {actions.map(({ spokenLabel, ...action }) => (
            <Button
              key={action.label}
              {...action}
              size="small"
              aria-label={`${spokenLabel ?? action.label}: ${description}`}
              disabled={isLocked}
              style={styles.undimmed}
            />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', columnGap: spacing.xs },
  summary: { flexGrow: 1, maxWidth: '100%' },
  texts: { flex: 1 },
  actions: { flexShrink: 1, marginLeft: 'auto' },
  undimmed: { opacity: 1 },
});
