import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import { ROUTES } from '@/config/routes';

const PROBE_EVERY_MS = 5000;

/** Whether the server can be reached. Requests have the last word, since Wi-Fi can lead nowhere. */
export function createConnection(apiUrl) {
  const store = createStore(() => ({ online: true }));
  const isOnline = () => store.getState().online;
  const report = (online) => online !== isOnline() && store.setState({ online });

  /** Calls `probe` while offline, until a request gets through. Returns a function that stops it. */
  function watch(probe) {
    // NetInfo's own probe would go to a third party.
    NetInfo.configure({
      reachabilityUrl: apiUrl + ROUTES.config,
      reachabilityTest: async (response) => response.status === 200,
      useNativeReachability: false,
    });
    const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) report(false);
      else if (isInternetReachable === false || !isOnline()) probe();
    });
    const timer = setInterval(() => isOnline() || probe(), PROBE_EVERY_MS);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }

  return { store, isOnline, report, watch };
}
