import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Where the pages of a scan come from. `pages` is several photos from the camera. */
export type CaptureSource = 'camera' | 'pages' | 'library' | 'pdf';

export type AuthStackParamList = {
  Welcome: undefined;
  CheckMail: undefined;
  ProfileSetup: undefined;
};

export type TripsStackParamList = {
  Trips: undefined;
  TripHome: { tripId: string };
};

export type TabParamList = {
  TripsStack: NavigatorScreenParams<TripsStackParamList> | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewTrip: undefined;
  Join: { joinCode?: string } | undefined;
  Invite: { tripId: string };
  Members: { tripId: string };
  AddBill: { tripId: string };
  Scan: { tripId: string; source: CaptureSource };
  BillEditor: { tripId: string; billId?: string; scanId?: string };
  AmountBill: { tripId: string; billId?: string };
  BillClaim: { tripId: string; billId: string; lineId?: string };
  BillBreakdown: { tripId: string; billId: string; memberId?: string };
  BillPictures: { imageKeys: readonly string[] };
  NotPicked: { tripId: string };
  Balance: { tripId: string };
  TripSummary: { tripId: string };
  Purchases: { tripId?: string; resumeScanSource?: CaptureSource } | undefined;
  UnsyncedChanges: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

export type TripsScreenProps<Name extends keyof TripsStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<TripsStackParamList, Name>,
  TabScreenProps<'TripsStack'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
