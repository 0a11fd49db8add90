import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { TAB_BUTTON_OVERHANG } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';
import { getOpenTripId } from './getOpenTripId';

const CENTER_BUTTON_SIZE = 60;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const tripId = getOpenTripId(state);

  function renderTab(route: (typeof state.routes)[number], index: number) {
    const isSelected = index === state.index;
    const isSettings = route.name === 'Settings';
    const color = isSelected ? 'highlight' : 'tabInactive';

    function selectTab() {
      // A stack pops to its first screen when its selected tab emits tabPress.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name);
      }
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon icon={isSettings ? Settings : Luggage} color={color} size={23} />
        <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t(isSettings ? 'tabs.settings' : 'tabs.trips')}
        </AppText>
      </Touchable>
    );
  }

  function openCreationScreen() {
    if (tripId === null) {
      rootNavigation.navigate('NewTrip');
    } else {
      rootNavigation.navigate('AddBill', { tripId });
    }
  }

  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(renderTab)}
      </View>
      <Pressable
        role="button"
        aria-label={t(tripId === null ? 'tabs.newTrip' : 'tabs.addBill')}
        onPress={openCreationScreen}
        style={({ pressed }) => [styles.centerButton, pressed && styles.pressedCenterButton]}
      >
        <Icon icon={Plus} color="onDark" size={26} />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  // Overlaps the screen so that the raised button is inside its parent's bounds, where Android
  // delivers touches.
  container: {
    marginTop: -TAB_BUTTON_OVERHANG,
    paddingTop: TAB_BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', justifyContent: 'space-between', backgroundColor: colors.tabBar },
  tab: { width: '35%', alignItems: 'center', gap: 3, paddingTop: 11, paddingBottom: spacing.sm },
  centerButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.tabBar,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.accentGlow}`,
  },
  pressedCenterButton: { transform: [{ scale: 0.92 }] },
}));
