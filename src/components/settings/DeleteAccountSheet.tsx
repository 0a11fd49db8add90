import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useDeleteAccount, useIsDeletingAccount } from '../../hooks/settings/useDeleteAccount';
import { useUnsettledTripNames } from '../../hooks/settings/useUnsettledTripNames';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Sheet, type SheetControlProps } from '../common/Sheet';

const CONSEQUENCES = [
  { key: 'trips', icon: LogOut },
  { key: 'bills', icon: Scale },
  { key: 'scans', icon: ScanLine },
] as const;

export function DeleteAccountSheet({ visible, onClose }: SheetControlProps) {
  const { t } = useTranslation('settings');
  const deleteAccount = useDeleteAccount();
  const isDeleting = useIsDeletingAccount();
  return (
    <Sheet
      // The request cannot be cancelled, so closing the sheet must not suggest that it was.
      visible={visible || isDeleting}
      onClose={onClose}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      footer={
        <>
          <Button
            label={t('deleteAccount.confirm')}
            variant="destructive"
            loading={isDeleting}
            onPress={deleteAccount}
          />
          <Button
            label={t('deleteAccount.keep')}
            variant="neutral"
            disabled={isDeleting}
            onPress={onClose}
          />
        </>
      }
    >
      <UnsettledTripsWarning />
      <View>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="neutral" size={40} />}
            title={t(`deleteAccount.${key}.title`)}
            subtitle={t(`deleteAccount.${key}.message`)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A component of its own, so that the balances are computed only while the sheet is open. */
function UnsettledTripsWarning() {
  const { t } = useTranslation('settings');
  const { formatNameList } = useFormat();
  const tripNames = useUnsettledTripNames();
  return tripNames.length > 0 ? (
    <Banner
      tone="attention"
      title={t('deleteAccount.unsettled', { count: tripNames.length })}
      message={formatNameList(tripNames, 3)}
      style={styles.warning}
    />
  ) : null;
}

const styles = StyleSheet.create({
  warning: { marginVertical: spacing.sm },
});
