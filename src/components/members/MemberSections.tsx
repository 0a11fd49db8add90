import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isActiveMember } from '../../../domain/permissions';
import { spacing } from '../../constants/layout';
import type { TripLedger } from '../../types/tripLedger';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { AddByNameButton } from './AddByNameButton';
import { ManagedMemberRow } from './ManagedMemberRow';
import { MemberRow } from './MemberRow';

export function MemberSections({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const tripId = ledger.trip.id;
  const activeMembers = ledger.members.filter(isActiveMember);
  const formerMembers = ledger.members.filter(member => !isActiveMember(member));

  return (
    <>
      <SectionTitle title={t('sections.people', { count: activeMembers.length })} />
      <RowGroup>
        {activeMembers.map(member => (
          <ManagedMemberRow key={member.id} ledger={ledger} member={member} />
        ))}
        <Row wrap style={styles.buttons}>
          <Button
            label={t('invite')}
            icon={UserPlus}
            variant="tint"
            size="small"
            onPress={() => navigation.navigate('Invite', { tripId })}
            style={styles.button}
          />
          <AddByNameButton tripId={tripId} style={styles.button} />
        </Row>
      </RowGroup>
      {formerMembers.length > 0 && (
        <>
          <SectionTitle title={t('sections.former')} />
          <RowGroup>
            {formerMembers.map(member => (
              <MemberRow key={member.id} ledger={ledger} member={member} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingVertical: spacing.gutter },
  button: { flexGrow: 1 },
});
