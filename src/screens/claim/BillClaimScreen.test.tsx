import '@shopify/flash-list/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';
import {
  buildBillData,
  buildClaim,
  buildClaims,
  markClaimRemoved,
} from '../../../test/support/builders';
import { BILL_KEY, createClaimStore } from '../../../test/support/claimStore';
import { finishAnimations, renderInterface } from '../../../test/support/renderInterface';
import * as cardModule from '../../components/common/Card';
import * as headerModule from '../../components/common/Header';
import * as progressBarModule from '../../components/common/ProgressBar';
import * as screenListModule from '../../components/common/ScreenList';
import { TOUCH_HOLD_DURATION_MS } from '../../hooks/claim/touchTracker';
import { TripHomeScreen } from '../home/TripHomeScreen';
import { TripsScreen } from '../trips/TripsScreen';
import { BillClaimScreen } from './BillClaimScreen';
import { NotPickedScreen } from './NotPickedScreen';

const Stack = createNativeStackNavigator();

const renderCard = jest.spyOn(cardModule, 'Card');
const renderHeader = jest.spyOn(headerModule, 'Header');
const renderList = jest.spyOn(screenListModule, 'ScreenList');
const renderProgressBar = jest.spyOn(progressBarModule, 'ProgressBar');

/** Renders the screen above the screens `coveredRouteNames`, then resets the render counts. */
async function renderBill({ lineCount = 3, claims = [], coveredRouteNames = [] } = {}) {
  const lines = Array.from({ length: lineCount }, (_, index) => ({
    textOriginal: `Item ${index + 1}`,
    qty: 3,
    amount: 900,
  }));
  const routes = [...coveredRouteNames, 'BillClaim'].map(name => ({ name, params: BILL_KEY }));
  const { store, receiveClaims } = createClaimStore(buildBillData({ lines, claims }));
  renderInterface(
    <Provider store={store}>
      <NavigationContainer initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Trips" component={TripsScreen} />
          <Stack.Screen name="TripHome" component={TripHomeScreen} />
          <Stack.Screen name="NotPicked" component={NotPickedScreen} />
          <Stack.Screen name="BillClaim" component={BillClaimScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await finishAnimations();
  jest.clearAllMocks();
  return { store, receiveClaims: newClaims => act(() => receiveClaims(newClaims)) };
}

function pressButton(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function countRenders() {
  return {
    cards: renderCard.mock.calls.map(([props]) => props['aria-label']),
    totals: renderProgressBar.mock.calls.length,
    lists: renderList.mock.calls.length,
    headers: renderHeader.mock.calls.length,
  };
}

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('rendering', () => {
  test('a tap redraws its card and the totals, and nothing on the screens beneath', async () => {
    await renderBill({ lineCount: 100, coveredRouteNames: ['Trips', 'TripHome', 'NotPicked'] });
    await pressButton('Add Item 2');
    expect(countRenders()).toEqual({ cards: ['Item 2'], totals: 1, lists: 0, headers: 0 });
  });

  test("another member's claim redraws its card and the totals", async () => {
    const { receiveClaims } = await renderBill();
    receiveClaims(buildClaims(['mia'], { lineId: 'line-3' }));
    expect(countRenders()).toEqual({ cards: ['Item 3'], totals: 1, lists: 0, headers: 0 });
  });

  test('the screen beneath catches up on going back', async () => {
    await renderBill({ coveredRouteNames: ['NotPicked'] });
    await pressButton('Add Item 2');
    await pressButton('Back');
    expect(screen.getByText('8 items')).toBeOnTheScreen();
  });
});

describe('a split that another member starts', () => {
  const SPLIT_TEXT = 'share one · 1.50 each';
  const buildSplit = () =>
    buildClaims(['mia', 'sam'], { lineId: 'line-2', splitGroupId: 'unit_line-2_1' });

  test('waits while the user is tapping a line beneath it', async () => {
    const { receiveClaims } = await renderBill();
    fireEvent(screen.getByLabelText('Item 3'), 'touchStart');
    receiveClaims(buildSplit());
    expect(screen.queryByText(SPLIT_TEXT)).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(TOUCH_HOLD_DURATION_MS));
    expect(screen.getByText(SPLIT_TEXT)).toBeOnTheScreen();
  });

  test.each(['Item 1', 'Item 2'])('shows at once while the user is tapping %s', async label => {
    const { receiveClaims } = await renderBill();
    fireEvent(screen.getByLabelText(label), 'touchStart');
    receiveClaims(buildSplit());
    expect(screen.getByText(SPLIT_TEXT)).toBeOnTheScreen();
  });
});

describe('announcements', () => {
  test("name another member's claim and its removal", async () => {
    const { receiveClaims } = await renderBill();
    const claim = buildClaim({ memberId: 'mia' });
    receiveClaims([claim]);
    receiveClaims([markClaimRemoved(claim)]);
    expect(listAnnouncements()).toEqual(['Mia picked Item 1.', 'Mia put back Item 1.']);
  });

  test("name the user's tap once, not again when the server confirms it", async () => {
    const { store, receiveClaims } = await renderBill();
    await pressButton('Add Item 1');
    receiveClaims(store.getState().outbox[0].command.claims.map(claim => buildClaim(claim)));
    expect(listAnnouncements()).toEqual(['You picked Item 1. You now have 1.']);
  });
});

test('"Not mine" keeps the units that the user tapped', async () => {
  await renderBill({ claims: [{ memberId: 'alex', byMemberId: 'mia' }, { memberId: 'alex' }] });
  await pressButton('Not mine');
  const card = within(screen.getByLabelText('Item 1'));
  expect(card.getByLabelText('You have 1')).toBeOnTheScreen();
  expect(card.queryByText('Mia picked this for you')).toBeNull();
});
