import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLineSyncStatus } from '../../hooks/claim/useLineSyncStatus';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';

/** Sits on the corner of a line's card, outside its layout. */
export function LineSyncMarker({ lineId }: { lineId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const status = useLineSyncStatus(lineId);
  if (status === 'synced') {
    return null;
  }
  return (
    <View accessible role="img" aria-label={t('notSynced')} style={styles.marker}>
      {status === 'rejected' ? (
        <Icon icon={CloudOff} color="negative" size={13} />
      ) : (
        <Icon icon={CloudUpload} color="textSecondary" size={13} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  marker: {
    position: 'absolute',
    top: -7,
    right: -7,
    zIndex: 1,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
}));
