import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { TripLedger } from '../../types/tripLedger';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { ScanAllowanceNote } from '../scan/ScanAllowanceNote';
import { OwnBalance } from './OwnBalance';

const ACTIONS = [
  { route: 'Balance', labelKey: 'actions.balance', icon: Scale, variant: 'translucent' },
  { route: 'Members', labelKey: 'actions.members', icon: Users, variant: 'translucent' },
  { route: 'AddBill', labelKey: 'actions.addBill', icon: Plus, variant: 'highlight' },
] as const;

/** The user's balance, the scan allowance and the trip's main buttons, on indigo. */
export function TripOverview({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  // In a narrow window, the three buttons fit on one line only without their icons.
  const hasIcons = !useIsNarrowWindow();
  const tripId = ledger.trip.id;

  return (
    <>
      <OwnBalance ledger={ledger} />
      <View style={styles.allowance}>
        <ScanAllowanceNote tripId={tripId} />
      </View>
      <Row wrap>
        {ACTIONS.map(({ route, labelKey, icon, variant }) => (
          <Button
            key={route}
            label={t(labelKey)}
            icon={hasIcons ? icon : undefined}
            variant={variant}
            size="small"
            onPress={() => navigation.navigate(route, { tripId })}
            style={styles.action}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The note's touch target is taller than its text.
  allowance: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
