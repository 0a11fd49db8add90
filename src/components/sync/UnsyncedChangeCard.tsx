import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useChangeDescription } from '../../hooks/sync/useChangeDescription';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRejectedEntryActions } from '../../hooks/useOutbox';
import type { OutboxEntry } from '../../types/outbox';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';

export function UnsyncedChangeCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation('sync');
  const { title, context } = useChangeDescription(entry.command);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!context && (
          <AppText variant="secondary" color="textSecondary">
            {context}
          </AppText>
        )}
      </View>
      {entry.status === 'rejected' ? (
        <RejectionDetails entry={entry} />
      ) : (
        <IconText icon={Clock} text={t('waiting')} />
      )}
    </Card>
  );
}

function RejectionDetails({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { retryEntry, discardEntry } = useRejectedEntryActions();

  async function handleRetry() {
    const isConfirmed =
      entry.error?.code !== 'revisionConflict' ||
      (await confirm({
        title: t('confirmReplace.title'),
        message: t('confirmReplace.message'),
        confirmLabel: t('confirmReplace.confirm'),
      }));
    if (isConfirmed) {
      retryEntry(entry.id);
    }
  }

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: t('confirmDiscard.title'),
      message: t('confirmDiscard.message'),
      confirmLabel: t('discard'),
      destructive: true,
    });
    if (isConfirmed) {
      discardEntry(entry.id);
    }
  }

  return (
    <>
      <IconText icon={CloudOff} text={t('notCounted')} variant="secondaryStrong" color="negative" />
      <AppText>{getErrorMessage(entry.error)}</AppText>
      <Row wrap gap={spacing.lg}>
        <Button label={t('retry')} variant="tint" size="small" onPress={handleRetry} />
        <Button
          label={t('discard')}
          variant="destructiveText"
          size="small"
          onPress={handleDiscard}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
