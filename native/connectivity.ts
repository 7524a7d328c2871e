import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { API_URL } from '@/constants/api-url';
import type { Connectivity } from '@/types/native-modules';

// The default reachability check calls a Google host.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: (response) => Promise.resolve(response.status === 200),
  useNativeReachability: false,
});

export const connectivity: Connectivity = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) =>
      listener({
        // Both are null until the first check ends, and requests must not wait for it.
        isOnline: isConnected !== false && isInternetReachable !== false,
        isCellular: type === NetInfoStateType.cellular,
      }),
    ),
  refresh: () => void NetInfo.refresh(),
};
