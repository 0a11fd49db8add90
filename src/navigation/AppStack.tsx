import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BalanceScreen } from '../screens/balance/BalanceScreen';
import { TripSummaryScreen } from '../screens/balance/TripSummaryScreen';
import { BillBreakdownScreen } from '../screens/claim/BillBreakdownScreen';
import { BillClaimScreen } from '../screens/claim/BillClaimScreen';
import { NotPickedScreen } from '../screens/claim/NotPickedScreen';
import { AmountBillScreen } from '../screens/editor/AmountBillScreen';
import { BillEditorScreen } from '../screens/editor/BillEditorScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { PurchasesScreen } from '../screens/purchases/PurchasesScreen';
import { AddBillScreen } from '../screens/scan/AddBillScreen';
import { BillPicturesScreen } from '../screens/scan/BillPicturesScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { UnsyncedChangesScreen } from '../screens/sync/UnsyncedChangesScreen';
import { InviteScreen } from '../screens/trips/InviteScreen';
import { JoinScreen } from '../screens/trips/JoinScreen';
import { NewTripScreen } from '../screens/trips/NewTripScreen';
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
      <Stack.Screen name="NewTrip" component={NewTripScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />

      {/* Adding and editing bills */}
      <Stack.Screen name="BillEditor" component={BillEditorScreen} />
      <Stack.Screen name="AmountBill" component={AmountBillScreen} />

      {/* Claiming */}
      <Stack.Screen name="BillClaim" component={BillClaimScreen} />
      <Stack.Screen name="BillBreakdown" component={BillBreakdownScreen} />
      <Stack.Screen name="NotPicked" component={NotPickedScreen} />

      {/* Settling up */}
      <Stack.Screen name="Balance" component={BalanceScreen} />
      <Stack.Screen name="TripSummary" component={TripSummaryScreen} />

      {/* Scans and purchases */}
      <Stack.Screen name="AddBill" component={AddBillScreen} />
      {/* Scan presents the system's camera on mount, which must not overlap a transition. */}
      <Stack.Screen name="Scan" component={ScanScreen} options={{ animation: 'none' }} />
      <Stack.Screen
        name="BillPictures"
        component={BillPicturesScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Purchases" component={PurchasesScreen} />

      {/* Sync */}
      <Stack.Screen name="UnsyncedChanges" component={UnsyncedChangesScreen} />
    </Stack.Navigator>
  );
}
