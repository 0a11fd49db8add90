import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Avatar, AVATAR_SIZES, type AvatarMember } from './Avatar';
import { ScaleIn } from './ScaleIn';

const RING_WIDTH = 2;
const OVERLAP = 8;

interface AvatarStackProps {
  members: readonly AvatarMember[];
  /** The maximum number of circles, including the "+n" circle. */
  maxCount?: number;
  /** A count of 2 or more is shown beside the member's avatar. */
  countsByMemberId?: Readonly<Record<string, number>>;
  /** The colour behind the stack, used for the ring around each avatar. */
  backgroundColor?: ColorName;
  /** Animates members added after mount. In a recycling list, key the stack by its item's id. */
  animated?: boolean;
}

export function AvatarStack({
  members,
  maxCount = 5,
  countsByMemberId = {},
  backgroundColor = 'card',
  animated = false,
}: AvatarStackProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasMounted = useRef(false);
  useEffect(() => {
    hasMounted.current = true;
  }, []);

  if (members.length === 0) {
    return null;
  }

  const visibleMembers = members.length > maxCount ? members.slice(0, maxCount - 1) : members;
  const overflowCount = members.length - visibleMembers.length;
  const ringStyle = [styles.ring, { backgroundColor: colors[backgroundColor] }];

  function formatCount(member: AvatarMember): string {
    const count = countsByMemberId[member.id] ?? 0;
    return count > 1 ? `×${count}` : '';
  }

  const label = members.map(member => `${member.name} ${formatCount(member)}`.trim()).join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.stack}>
      {visibleMembers.map(member => (
        <StackItem key={member.id} animateOnMount={animated && hasMounted.current}>
          <View style={ringStyle}>
            <View style={styles.pill}>
              <Avatar member={member} size="small" />
              {formatCount(member) !== '' && (
                <AppText variant="caption" allowFontScaling={false} style={styles.count}>
                  {formatCount(member)}
                </AppText>
              )}
            </View>
          </View>
        </StackItem>
      ))}
      {overflowCount > 0 && (
        <View style={ringStyle}>
          <View style={[styles.pill, styles.overflow]}>
            <AppText variant="caption" allowFontScaling={false}>
              +{overflowCount}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

/** Only avatars added after mount get an animated view, which keeps long lists fast. */
function StackItem({ animateOnMount, children }: { animateOnMount: boolean; children: ReactNode }) {
  const [isAnimated] = useState(animateOnMount);
  return isAnimated ? <ScaleIn>{children}</ScaleIn> : children;
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  stack: { flexDirection: 'row', alignItems: 'center', paddingLeft: OVERLAP - RING_WIDTH },
  ring: { marginLeft: -OVERLAP, padding: RING_WIDTH, borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  count: { paddingLeft: 3, paddingRight: spacing.sm },
  overflow: {
    minWidth: AVATAR_SIZES.small,
    height: AVATAR_SIZES.small,
    paddingHorizontal: spacing.xs,
  },
}));
