import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import { spacing } from '../../constants/layout';
import type { Invitation, JoinRequest } from '../../hooks/trips/useJoinFlow';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../hooks/useSession';
import { isSameText } from '../../utils/isSameText';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { AvatarStack } from '../common/AvatarStack';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { FieldError } from '../common/FieldError';
import { HeroHeader } from '../common/HeroHeader';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';

interface PickNameStepProps {
  invitation: Invitation;
  pendingRequest: JoinRequest | null;
  error: ErrorInfo | null;
  /** `placeholderId` is null to join as a new member. */
  onJoin(placeholderId: string | null): void;
}

export function PickNameStep({ invitation, pendingRequest, error, onJoin }: PickNameStepProps) {
  const { t } = useTranslation('trips');
  const getErrorMessage = useErrorMessage();
  const ownName = useUser()?.displayName ?? '';
  const placeholders = invitation.members.filter(member => member.isPlaceholder);
  const hasPlaceholders = placeholders.length > 0;

  function getJoinButtonProps(placeholderId: string | null) {
    const loading =
      pendingRequest?.type === 'join' && pendingRequest.placeholderId === placeholderId;
    return {
      loading,
      disabled: !!pendingRequest && !loading,
      onPress: () => onJoin(placeholderId),
    };
  }

  return (
    <Screen
      header={<InvitationHeader invitation={invitation} />}
      footer={
        <>
          <FieldError message={error ? getErrorMessage(error) : undefined} />
          <Button
            {...getJoinButtonProps(null)}
            label={t(hasPlaceholders ? 'pickName.imNew' : 'pickName.joinTrip')}
            variant={hasPlaceholders ? 'outline' : 'primary'}
          />
        </>
      }
    >
      {hasPlaceholders ? (
        <>
          <View style={styles.question}>
            <AppText role="heading" variant="heading">
              {t('pickName.title')}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('pickName.message')}
            </AppText>
          </View>
          <RowGroup>
            {placeholders.map(placeholder => (
              <Row key={placeholder.id} wrap gap={spacing.md} style={styles.placeholder}>
                <Avatar member={placeholder} />
                <AppText variant="bodyStrong" style={styles.name}>
                  {placeholder.name}
                </AppText>
                <Button
                  {...getJoinButtonProps(placeholder.id)}
                  label={t('pickName.thatsMe')}
                  aria-label={t('pickName.thatsMeLabel', { name: placeholder.name })}
                  variant={isSameText(placeholder.name, ownName) ? 'accent' : 'tint'}
                  size="small"
                  style={styles.pickButton}
                />
              </Row>
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          illustration="trips"
          title={t('pickName.joinAs', { name: ownName })}
          message={t('pickName.joinAsMessage')}
        />
      )}
    </Screen>
  );
}

function InvitationHeader({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation('trips');
  const { formatNameList } = useFormat();
  const joinedMembers = invitation.members.filter(member => !member.isPlaceholder);
  const names = joinedMembers.map(member => member.name);
  return (
    <HeroHeader>
      <AppText color="onDarkSecondary">{t('pickName.invited')}</AppText>
      <AppText role="heading" variant="title" color="onDark">
        {invitation.tripName}
      </AppText>
      {names.length > 0 && (
        <Row style={styles.joinedMembers}>
          <AvatarStack members={joinedMembers} maxCount={4} backgroundColor="header" />
          <AppText
            variant="secondary"
            color="onDarkSecondary"
            numberOfLines={2}
            style={styles.name}
          >
            {t('pickName.joined', { count: names.length, names: formatNameList(names, 3) })}
          </AppText>
        </Row>
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  joinedMembers: { marginTop: spacing.md },
  question: { gap: 2, padding: spacing.xs },
  placeholder: { paddingVertical: spacing.cardGap },
  name: { flexGrow: 1, flexBasis: '35%' },
  pickButton: { marginLeft: 'auto' },
});
