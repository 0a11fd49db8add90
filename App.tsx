import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from './src/services/services';

export function App(_props: { services: Services }) {
  return <SafeAreaProvider />;
}
