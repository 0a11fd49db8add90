import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { TripLedger } from '../../types/tripLedger';
import { Button } from '../common/Button';
import { HeroHeader } from '../common/HeroHeader';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { ScanAllowanceNote } from '../scan/ScanAllowanceNote';
import { OwnBalance } from './OwnBalance';

const MIN_SEARCHABLE_BILL_COUNT = 6;

const ACTIONS = [
  { route: 'Balance', labelKey: 'actions.balance', icon: Scale, variant: 'translucent' },
  { route: 'Members', labelKey: 'actions.members', icon: Users, variant: 'translucent' },
  { route: 'AddBill', labelKey: 'actions.addBill', icon: Plus, variant: 'highlight' },
] as const;

interface TripHeaderProps {
  ledger: TripLedger;
  onSearch(): void;
}

export function TripHeader({ ledger, onSearch }: TripHeaderProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tripId = ledger.trip.id;

  return (
    <HeroHeader
      title={ledger.trip.name}
      trailing={
        <Row>
          {ledger.bills.length >= MIN_SEARCHABLE_BILL_COUNT && (
            <IconButton
              icon={Search}
              label={t('search.label')}
              variant="translucent"
              onPress={onSearch}
            />
          )}
          <Button
            label={t('actions.invite')}
            icon={UserPlus}
            variant="translucent"
            size="small"
            onPress={() => navigation.navigate('Invite', { tripId })}
          />
        </Row>
      }
    >
      <OwnBalance ledger={ledger} />
      <View style={styles.allowance}>
        <ScanAllowanceNote tripId={tripId} />
      </View>
      <Row wrap>
        {ACTIONS.map(({ route, labelKey, icon, variant }) => (
          <Button
            key={route}
            label={t(labelKey)}
            icon={icon}
            variant={variant}
            size="small"
            onPress={() => navigation.navigate(route, { tripId })}
            style={styles.action}
          />
        ))}
      </Row>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  // The note's touch target is taller than its text.
  allowance: { marginTop: -spacing.cardGap },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
