import { StyleSheet, View } from 'react-native';
import type { Member } from '../../../domain/documents/trip';
import { getMemberColor } from '../../constants/colors';
import { radius } from '../../constants/layout';
import { getInitial } from '../../utils/formatNames';
import { AppText } from './AppText';

export type AvatarMember = Pick<Member, 'id' | 'name' | 'colorIndex'>;

export const AVATAR_SIZES = { small: 26, medium: 34, large: 44, extraLarge: 64 } as const;

interface AvatarProps {
  member: Pick<Member, 'name' | 'colorIndex'>;
  size?: keyof typeof AVATAR_SIZES;
}

/** Decorative: show the member's name beside it, or use AvatarStack, which has a label. */
export function Avatar({ member, size = 'medium' }: AvatarProps) {
  const diameter = AVATAR_SIZES[size];
  const backgroundColor = getMemberColor(member.colorIndex);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <AppText
        variant="heading"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: Math.round(diameter * 0.42), lineHeight: Math.round(diameter * 0.6) }}
      >
        {getInitial(member.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
