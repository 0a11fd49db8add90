import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/hooks/useServices';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { TabNavigator } from '../../src/navigation/TabNavigator';
import { commandQueued, commandRejected } from '../../src/store/slices/outboxSlice';
import { ratesReceived } from '../../src/store/slices/ratesSlice';
import { tripChangesReceived } from '../../src/store/slices/syncedTripsSlice';
import {
  purchasesReceived,
  scanDraftsReceived,
  tripsReceived,
} from '../../src/store/slices/userDataSlice';
import { buildScan } from '../support/billForms';
import {
  buildBillData,
  buildEqualBillData,
  buildMember,
  buildMembers,
  buildRate,
  buildSettlement,
  buildTripData,
  DEFAULT_TIME,
} from '../support/builders';
import { createSignedInStore } from '../support/createSignedInStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { toTripChanges } from '../support/offlineStore';
import { finishAnimations, renderInterface } from '../support/renderInterface';

// The store is filled directly, and no request is answered.
jest.mock('../../src/hooks/useStartSession', () => ({ useStartSession() {} }));
jest.mock('../../src/services/firebase/callFunction', () => ({
  callFunction: jest.fn(() => new Promise(() => {})),
}));

const TRIP_DATA = buildTripData({
  members: [
    ...buildMembers(['alex', 'mia', 'sam']),
    buildMember({ id: 'jo', userId: null, colorIndex: 3 }),
  ],
  bills: [
    buildBillData({
      bill: { currency: 'CHF', language: 'de', adjustments: [{ kind: 'tip', amount: 500 }] },
      lines: [
        { textOriginal: 'Käsefondue', translations: { en: 'Cheese fondue' }, amount: 5800 },
        { translations: { en: 'Coffee with cream' }, qty: 3, amount: 1440 },
        { textOriginal: 'Wasser', qty: 6, amount: 1800, discount: 300 },
      ],
      claims: [
        { memberId: 'alex', byMemberId: 'mia' },
        { memberId: 'mia' },
        { memberId: 'sam', lineId: 'line-2', splitGroupId: 'split-1' },
      ],
    }),
    buildEqualBillData({ id: 'bill-2', total: 3000, payerMemberId: 'mia' }, ['alex', 'mia', 'jo']),
    buildEqualBillData({ id: 'bill-3', merchant: 'Ferry', currency: 'VND' }, ['alex', 'sam']),
  ],
  settlements: [buildSettlement({ amount: 500 })],
});

function createServices(settings) {
  const photo = { uri: 'file:///page.jpg', name: 'page.jpg', mime: 'image/jpeg', byteCount: 1 };
  return {
    settings: { linkOrigin: 'https://links.example.com', privacyPolicyUrl: '', ...settings },
    storage: createMemoryStorage(),
    operatingSystem: {
      getLanguageTag: () => 'en',
      getCurrency: () => 'EUR',
      subscribeToLinks: () => () => {},
      openUrl: jest.fn(async () => {}),
    },
    camera: { takePhoto: async () => ({ ...photo, readBytes: async () => Uint8Array.of(0) }) },
    QrScanner: () => null,
    mediaStore: {
      put: async () => {},
      get: async () => ({ mime: 'image/jpeg', bytes: Uint8Array.of(0) }),
    },
    createBilling: () => ({
      getProducts: async () => [{ product: 'tripPass', displayPrice: '4.99 EUR' }],
    }),
  };
}

function fillStore({ dispatch, getState }) {
  const tripId = TRIP_DATA.trip.id;
  const purchase = { id: 'purchase-1', product: 'scans10', tripId: null, status: 'paid' };
  const command = { type: 'addPlaceholder', tripId, memberId: 'kim', name: 'Kim' };
  dispatch(tripsReceived([TRIP_DATA.trip]));
  dispatch(
    tripChangesReceived({ tripId, changes: toTripChanges(TRIP_DATA), receivedAt: DEFAULT_TIME }),
  );
  dispatch(ratesReceived({ rates: [buildRate()], refreshedAt: DEFAULT_TIME }));
  dispatch(scanDraftsReceived([buildScan()]));
  dispatch(purchasesReceived([{ ...purchase, createdAt: DEFAULT_TIME }]));
  dispatch(commandQueued({ id: 'entry-1', createdAt: DEFAULT_TIME, command }));
  dispatch(commandRejected({ entry: getState().outbox[0], error: { code: 'memberLimitReached' } }));
}

/** Renders the real navigators for Alex, on a trip with each kind of document. Needs fake timers. */
export async function renderApp(settings = {}) {
  const { store, services } = createSignedInStore(createServices(settings));
  fillStore(store);
  renderInterface(
    <ServicesContext value={services}>
      <Provider store={store}>
        <RootNavigator />
      </Provider>
    </ServicesContext>,
  );
  await finishAnimations();
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  return {
    services,
    rootRouteNames: navigation.getState().routeNames,
    openRoute: (name, params) => runAndSettle(() => navigation.navigate(name, params)),
    dispatchAction: action => runAndSettle(() => store.dispatch(action)),
  };
}

async function runAndSettle(callback) {
  // A handler's promise may wait for a confirmation, so it is not awaited.
  await act(async () => {
    callback();
  });
  await finishAnimations();
}

/** Presses the last match, which is on the top screen or sheet. */
export function pressButton(name) {
  return runAndSettle(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}
