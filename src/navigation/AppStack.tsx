import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BillBreakdownScreen } from '../screens/claim/BillBreakdownScreen';
import { BillClaimScreen } from '../screens/claim/BillClaimScreen';
import { NotPickedScreen } from '../screens/claim/NotPickedScreen';
import { UnsyncedChangesScreen } from '../screens/sync/UnsyncedChangesScreen';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The screens of a signed-in user. Every screen after Tabs covers the tab bar. */
export function AppStack() {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Trips and members */}

      {/* Adding and editing bills */}

      {/* Claiming */}
      <Stack.Screen name="BillClaim" component={BillClaimScreen} />
      <Stack.Screen name="BillBreakdown" component={BillBreakdownScreen} />
      <Stack.Screen name="NotPicked" component={NotPickedScreen} />

      {/* Settling up */}

      {/* Scans and purchases */}

      {/* Sync */}
      <Stack.Screen name="UnsyncedChanges" component={UnsyncedChangesScreen} />
    </Stack.Navigator>
  );
}
