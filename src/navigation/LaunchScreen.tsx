import { StatusBar, StyleSheet, View } from 'react-native';
import { HeroBackground } from '../components/common/HeroBackground';
import { Logo } from '../components/common/Logo';

/** Shown while the stored session is read. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <HeroBackground />
      <Logo size={34} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
