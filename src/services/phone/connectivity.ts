import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../types/device';

export const connectivity: Connectivity = {
  // `isInternetReachable` is ignored: it probes one Google host, which some networks block while
  // Firebase is reachable. An unknown `isConnected` (null) counts as online.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
