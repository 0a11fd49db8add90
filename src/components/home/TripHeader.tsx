import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { TripLedger } from '../../types/tripLedger';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { HeroHeader } from '../common/HeroHeader';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

const MIN_SEARCHABLE_BILL_COUNT = 6;
/** At 100% text. In a narrower window, the label of Invite would crowd out the trip's name. */
const MIN_LABELLED_INVITE_WIDTH = 340;

interface TripHeaderProps {
  ledger: TripLedger;
  onSearch(): void;
  /** Pinned beneath the bar. */
  children?: ReactNode;
}

export function TripHeader({ ledger, onSearch, children }: TripHeaderProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isInviteLabelled = !useIsNarrowWindow(MIN_LABELLED_INVITE_WIDTH);
  const { id: tripId, name } = ledger.trip;
  const inviteProps = {
    label: t('actions.invite'),
    icon: UserPlus,
    variant: 'translucent',
    onPress: () => navigation.navigate('Invite', { tripId }),
  } as const;

  const buttons = (
    <Row style={!children && styles.barButtons}>
      {ledger.bills.length >= MIN_SEARCHABLE_BILL_COUNT && (
        <IconButton
          icon={Search}
          label={t('search.label')}
          variant="translucent"
          onPress={onSearch}
        />
      )}
      {isInviteLabelled ? (
        <Button {...inviteProps} size="small" />
      ) : (
        <IconButton {...inviteProps} />
      )}
    </Row>
  );

  return children ? (
    <HeroHeader title={name} trailing={buttons}>
      {children}
    </HeroHeader>
  ) : (
    <Header onDark title={name} trailing={buttons} />
  );
}

const styles = StyleSheet.create({
  barButtons: { marginRight: spacing.lg },
});
