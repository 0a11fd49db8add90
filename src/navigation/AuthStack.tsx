import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CheckMailScreen } from '../screens/auth/CheckMailScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { AuthStackParamList } from '../types/navigation';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthStack({ needsProfile }: { needsProfile: boolean }) {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {needsProfile ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CheckMail" component={CheckMailScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
