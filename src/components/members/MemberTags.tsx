import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Avatar, type AvatarMember } from '../common/Avatar';
import { Row } from '../common/Row';

/** Members as a wrapping row of name tags. They are not controls. */
export function MemberTags({ members }: { members: readonly AvatarMember[] }) {
  const styles = useStyles();
  return (
    <Row wrap gap={6} role="list">
      {members.map(member => (
        <View key={member.id} role="listitem" style={styles.tag}>
          <Avatar member={member} size="small" />
          <AppText variant="secondaryStrong" numberOfLines={1} style={styles.name}>
            {member.name}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  name: { flexShrink: 1 },
}));
