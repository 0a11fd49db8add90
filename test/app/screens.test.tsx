import { pressButton, renderApp } from './renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { callFunction } from '../../src/services/firebase/callFunction';
import { sessionClosed } from '../../src/store/session/sessionActions';
import { linkReceived, linksRestored } from '../../src/store/slices/linksSlice';
import { userReceived } from '../../src/store/slices/userDataSlice';

jest.useFakeTimers();

const logError = jest.spyOn(console, 'error');
const logWarning = jest.spyOn(console, 'warn');

const tripId = 'trip-1';
const RECEIPT_BILL = { tripId, billId: 'bill-1' };
const TRIP_HOME = { screen: 'TripsStack', params: { screen: 'TripHome', params: { tripId } } };
const SETTINGS = { screen: 'Settings' };
const INVITATION_LINK = { type: 'invitation', joinCode: 'XYZ789' };

/** A route, its params, the buttons to press, and a text that is then expected on screen. */
const SIGNED_IN_CASES = [
  ['Tabs', undefined, [], 'Swiss Alps'],
  ['Tabs', TRIP_HOME, [], 'Taxi'],
  ['Tabs', SETTINGS, ['Delete account'], 'Delete your account?'],
  ['NewTrip', undefined, [/^Home currency/], 'Swiss Franc'],
  ['Join', undefined, [/^Scan/], 'Find trip'],
  ['Invite', { tripId }, ['Add by name'], 'Add'],
  ['Members', { tripId }, ['Jo'], 'Rename'],
  ['AddBill', { tripId }, [], 'Amount only'],
  ['Scan', { tripId, source: 'pages' }, [/^Add/], 'Page 2 of 2'],
  ['Scan', { tripId, source: 'camera' }, [], /^Reading/],
  ['BillEditor', { tripId, scanId: 'scan-1' }, ['Mixed salad', /^Date/], 'Yesterday'],
  ['AmountBill', { tripId, billId: 'bill-3' }, [/^Paid by/], 'Alex (you)'],
  ['BillClaim', RECEIPT_BILL, ['Coffee with cream'], /^Choose people/],
  ['BillBreakdown', { ...RECEIPT_BILL, memberId: 'alex' }, [], 'Cheese fondue'],
  ['BillPictures', { imageKeys: ['page-1', 'page-2'] }, ['Zoom in'], 'Page 1 of 2'],
  ['NotPicked', { tripId }, [], 'Wasser'],
  ['Balance', { tripId }, [], 'Mark paid'],
  ['TripSummary', { tripId }, [], 'Mia'],
  ['Purchases', { tripId }, [], /4\.99 EUR/],
  ['UnsyncedChanges', undefined, [], /Kim/],
];

/** A screen, the action that leads to it, and a text that is then expected on screen. */
const SIGN_IN_CASES = [
  ['Welcome', sessionClosed(), 'Send me a sign-in link'],
  ['ProfileSetup', userReceived(null), 'Continue'],
];

function listElements(node) {
  return typeof node === 'string' ? [] : [node, ...getChildren(node).flatMap(listElements)];
}

function getChildren(element) {
  return element.children ?? [];
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function listChildStyles(element) {
  return getChildren(element).map(getStyle);
}

/** The browser shows such a string. A phone drops it, and logs an error. */
function listStringsOutsideText(element) {
  return element.type === 'Text'
    ? []
    : getChildren(element).filter(child => typeof child === 'string');
}

/** Unlike CSS, Yoga gives the only flexible child a flex basis of 0 if it can grow and shrink. */
function isWrappingDisabledByYoga(element) {
  if (getStyle(element).flexWrap !== 'wrap') {
    return false;
  }
  const flexibleStyles = listChildStyles(element).filter(
    style => style.flexGrow || style.flexShrink,
  );
  return (
    flexibleStyles.length === 1 &&
    flexibleStyles[0].flexGrow > 0 &&
    flexibleStyles[0].flexShrink > 0
  );
}

function expectValidScreen(expectedText) {
  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
  const elements = listElements(screen.toJSON());
  expect(elements.flatMap(listStringsOutsideText)).toEqual([]);
  expect(elements.filter(isWrappingDisabledByYoga).map(listChildStyles)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
  expect(logWarning).not.toHaveBeenCalled();
}

beforeEach(() => jest.clearAllMocks());

describe('renders with the native components', () => {
  test.each(SIGNED_IN_CASES)('%s %j', async (routeName, params, buttonNames, expectedText) => {
    const { openRoute } = await renderApp();
    await openRoute(routeName, params);
    for (const name of buttonNames) {
      await pressButton(name);
    }
    expectValidScreen(expectedText);
  });

  test.each(SIGN_IN_CASES)('%s', async (_routeName, action, expectedText) => {
    const { dispatchAction } = await renderApp();
    await dispatchAction(action);
    expectValidScreen(expectedText);
  });

  test('CheckMail', async () => {
    const { dispatchAction } = await renderApp();
    await dispatchAction(sessionClosed());
    await dispatchAction(linksRestored({ signInEmail: 'alex@example.com', joinCode: null }));
    expectValidScreen('Check your mail');
  });

  test('Join with an invitation', async () => {
    const { dispatchAction } = await renderApp();
    const members = [{ id: 'kim', name: 'Kim', colorIndex: 0, isPlaceholder: true }];
    callFunction.mockResolvedValueOnce({ tripId: 'trip-3', tripName: 'Lisbon', members });
    await dispatchAction(linkReceived(INVITATION_LINK));
    expectValidScreen('Lisbon');
  });
});

test('every root route has a case', async () => {
  const { rootRouteNames } = await renderApp();
  expect(new Set(SIGNED_IN_CASES.map(([name]) => name))).toEqual(new Set(rootRouteNames));
});

describe('an invitation link', () => {
  test.each([
    ['sheet', 'Delete account', 'Delete your account?'],
    ['confirmation', 'Sign out', 'Sign out and lose changes?'],
  ])('removes an open %s', async (_overlayKind, buttonName, title) => {
    const { openRoute, dispatchAction } = await renderApp();
    await openRoute('Tabs', SETTINGS);
    await pressButton(buttonName);
    expect(screen.getByText(title)).toBeOnTheScreen();
    await dispatchAction(linkReceived(INVITATION_LINK));
    expect(screen.queryByText(title, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('the privacy policy link', () => {
  test('opens privacyPolicyUrl', async () => {
    const privacyPolicyUrl = 'https://example.com/privacy';
    const { openRoute, services } = await renderApp({ privacyPolicyUrl });
    await openRoute('Tabs', SETTINGS);
    fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));
    expect(services.operatingSystem.openUrl).toHaveBeenCalledWith(privacyPolicyUrl);
  });

  test('is hidden while privacyPolicyUrl is empty', async () => {
    const { openRoute } = await renderApp({ privacyPolicyUrl: '' });
    await openRoute('Tabs', SETTINGS);
    expect(screen.queryByText('Privacy policy')).not.toBeOnTheScreen();
  });
});
