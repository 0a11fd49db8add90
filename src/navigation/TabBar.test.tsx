import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { finishAnimations, renderInterface } from '../../test/support/renderInterface';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { useTripNavigation } from '../hooks/useTripNavigation';
import { TabBar } from './TabBar';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

function TripList() {
  const { openTripHome } = useTripNavigation();
  return <Button label="Swiss Alps" onPress={() => openTripHome('alps')} />;
}

function TripsStack() {
  return (
    <Stack.Navigator>
      <Stack.Screen name="Trips" component={TripList} />
      <Stack.Screen name="TripHome" component={Screen} />
    </Stack.Navigator>
  );
}

function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen name="TripsStack" component={TripsStack} />
      <Tab.Screen name="Settings" component={Screen} />
    </Tab.Navigator>
  );
}

function renderNavigators() {
  const navigation = createNavigationContainerRef();
  renderInterface(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NewTrip" component={Screen} />
        <Stack.Screen name="AddBill" component={Screen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigation;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
}

test('inside a trip, the centre button adds a bill to it', async () => {
  const navigation = renderNavigators();

  await pressButton('Swiss Alps');
  await pressButton('Add bill');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddBill',
    params: { tripId: 'alps' },
  });
});

test('in Settings, the centre button starts a trip even while another is open', async () => {
  const navigation = renderNavigators();

  await pressButton('Swiss Alps');
  await pressButton('Settings');
  await pressButton('New trip');

  expect(navigation.getCurrentRoute().name).toBe('NewTrip');
});

test('pressing the selected Trips tab returns to the list', async () => {
  const navigation = renderNavigators();

  await pressButton('Swiss Alps');
  await pressButton('Trips');

  expect(navigation.getCurrentRoute().name).toBe('Trips');
});
