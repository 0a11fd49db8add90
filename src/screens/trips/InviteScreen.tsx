import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isActiveMember } from '../../../domain/permissions';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { TripUnavailable } from '../../components/home/TripUnavailable';
import { AddByNameButton } from '../../components/members/AddByNameButton';
import { MemberTags } from '../../components/members/MemberTags';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { InvitationCard } from '../../components/trips/InvitationCard';
import { spacing } from '../../constants/layout';
import { useMembers, useTrip } from '../../hooks/useTripData';
import type { RootScreenProps } from '../../types/navigation';

export function InviteScreen({ navigation, route }: RootScreenProps<'Invite'>) {
  const { t } = useTranslation(['trips', 'common']);
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const members = useMembers(tripId).filter(isActiveMember);
  const header = <Header title={t('invite.title')} subtitle={trip?.name} />;

  if (!trip) {
    return (
      <Screen header={header}>
        <TripUnavailable tripId={tripId} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <SyncBanner tripId={tripId} />
      <InvitationCard trip={trip} />
      <Card style={styles.membersCard}>
        <View>
          <AppText role="heading" variant="bodyStrong">
            {t('invite.membersTitle')}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('invite.membersHint')}
          </AppText>
        </View>
        <MemberTags members={members} />
        <AddByNameButton tripId={tripId} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  membersCard: { gap: spacing.md },
});
