import NetInfo from '@react-native-community/netinfo';
import { useConnectivity } from '@/store/connectivity';
import { serverUrl } from './server-address';

const PROBE_TIMEOUT_MS = 5000;
const OFFLINE_PROBE_INTERVAL_MS = 4000;

export function setOnline(isOnline: boolean): void {
  if (useConnectivity.getState().isOnline !== isOnline) useConnectivity.setState({ isOnline });
}

export async function checkConnection(): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  const isReachable = await fetch(serverUrl('/health'), { signal: controller.signal }).then(
    (response) => response.ok,
    () => false,
  );
  clearTimeout(timer);
  setOnline(isReachable);
}

/** Checks whenever the device changes network, and keeps checking while offline. */
export function watchConnection(): () => void {
  // NetInfo's own probe would call an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(() => void checkConnection());
  const timer = setInterval(() => {
    if (!useConnectivity.getState().isOnline) void checkConnection();
  }, OFFLINE_PROBE_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
