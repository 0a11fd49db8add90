import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TripHomeScreen } from '../screens/home/TripHomeScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import type { TripsStackParamList } from '../types/navigation';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<TripsStackParamList>();

export function TripsStack() {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator initialRouteName="Trips" screenOptions={screenOptions}>
      <Stack.Screen name="Trips" component={TripsScreen} />
      <Stack.Screen name="TripHome" component={TripHomeScreen} />
    </Stack.Navigator>
  );
}
