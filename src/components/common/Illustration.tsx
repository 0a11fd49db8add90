import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../constants/colors';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

const WIDTH = 168;
const HEIGHT = 136;

// The objects keep their colours in the dark theme; only the backdrop changes.
const { card: paper, fieldBorder: print, accent, primary, highlight } = lightColors;

const receipt = (
  <G transform="rotate(-6 84 68)" strokeLinecap="round" strokeLinejoin="round">
    <Path
      d="M54 28a6 6 0 0 1 6-6h48a6 6 0 0 1 6 6v86l-10-6-10 6-10-6-10 6-10-6-10 6z"
      fill={paper}
      stroke={paper}
      strokeWidth={2}
    />
    <Path d="M72 38h24" stroke={primary} strokeWidth={5} />
    <Path d="M65 55h22m10 0h6M65 67h16m16 0h6M65 79h24m8 0h6" stroke={print} strokeWidth={4} />
    <Path d="M65 94h14" stroke={accent} strokeWidth={5} />
  </G>
);

const suitcase = (
  <G transform="rotate(-5 84 68)" strokeLinecap="round">
    <Path
      d="M70 44v-8a6 6 0 0 1 6-6h16a6 6 0 0 1 6 6v8M58 102v5m52-5v5"
      fill="none"
      stroke={accent}
      strokeWidth={6}
    />
    <Rect x={42} y={42} width={84} height={60} rx={12} fill={accent} />
    <Path d="M56 42h7v60h-7zm49 0h7v60h-7z" fill={primary} />
    <Circle cx={79} cy={63} r={8} fill={highlight} />
    <Rect x={78} y={78} width={20} height={12} rx={3} fill={paper} transform="rotate(-10 88 84)" />
  </G>
);

const envelope = (
  <G transform="rotate(-6 84 68)" strokeLinecap="round" strokeLinejoin="round">
    <Rect x={42} y={38} width={84} height={60} rx={10} fill={paper} />
    <Path d="M52 50l32 23 32-23" fill="none" stroke={accent} strokeWidth={5} />
    <Path d="M53 86h18" stroke={print} strokeWidth={4} />
  </G>
);

const ILLUSTRATIONS = {
  trips: { drawing: suitcase, icon: MapPin, badgeColor: 'primary' },
  receipt: { drawing: receipt, icon: Plus, badgeColor: 'accent' },
  done: { drawing: receipt, icon: Check, badgeColor: 'positiveBar' },
  search: { drawing: receipt, icon: Search, badgeColor: 'primary' },
  mail: { drawing: envelope, icon: Link, badgeColor: 'primary' },
  mailError: { drawing: envelope, icon: TriangleAlert, badgeColor: 'negativeSolid' },
  offline: { drawing: suitcase, icon: CloudOff, badgeColor: 'attentionSolid' },
  error: { drawing: receipt, icon: TriangleAlert, badgeColor: 'negativeSolid' },
} as const;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({ name }: { name: IllustrationName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { drawing, icon, badgeColor } = ILLUSTRATIONS[name];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={84} cy={68} r={64} fill={colors.accentBorder} opacity={0.15} />
        <Circle cx={143} cy={28} r={17} fill={highlight} opacity={0.3} />
        <Circle cx={17} cy={104} r={7} fill={colors.accentBorder} opacity={0.3} />
        {drawing}
      </Svg>
      <View style={[styles.badge, { backgroundColor: colors[badgeColor] }]}>
        <Icon icon={icon} color="onDark" strokeWidth={2.5} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius }) => ({
  frame: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  badge: { position: 'absolute', top: 80, left: 102, padding: 10, borderRadius: radius.pill },
}));
