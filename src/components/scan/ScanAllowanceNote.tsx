import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ScanAllowance, useScanAllowance } from '../../hooks/scan/useScanAllowance';
import { Icon } from '../common/Icon';
import { IconText } from '../common/IconText';
import { Touchable } from '../common/Touchable';

function describeAllowance(t: TFunction<'scan'>, allowance: ScanAllowance): string {
  switch (allowance.source) {
    case 'pass':
      return t(`allowance.pass.${allowance.buyer}`, {
        name: allowance.buyerName,
        count: allowance.memberCount,
      });
    case 'none':
      return t('allowance.none');
    default:
      return t(`allowance.${allowance.source}`, { count: allowance.scanCount });
  }
}

/** Says what the next scan uses, on an indigo header. It opens Purchases. */
export function ScanAllowanceNote({ tripId }: { tripId: string }) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const allowance = useScanAllowance(tripId);
  if (!allowance) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint={t('allowance.hint')}
      onPress={() => navigation.navigate('Purchases', { tripId })}
      style={styles.note}
    >
      <IconText
        icon={allowance.source === 'pass' ? Ticket : ScanLine}
        text={describeAllowance(t, allowance)}
        color="onDarkSecondary"
        iconColor="highlight"
        style={styles.text}
      />
      <Icon icon={ChevronRight} color="onDarkSecondary" size={15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
  },
  text: { flexShrink: 1 },
});
