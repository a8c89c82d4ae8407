import NetInfo from '@react-native-community/netinfo';
import { useConnectivity } from '@/store/connectivity';
import { serverUrl } from './server-address';

/** A server that takes longer than this to answer counts as unreachable. */
export const REACHABLE_WITHIN_MS = 5000;
const OFFLINE_PROBE_INTERVAL_MS = 4000;

export function setOnline(isOnline: boolean): void {
  if (useConnectivity.getState().isOnline !== isOnline) useConnectivity.setState({ isOnline });
}

const probes = { started: 0, settled: 0 };

export async function checkConnection(): Promise<void> {
  const probe = ++probes.started;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REACHABLE_WITHIN_MS);
  const isReachable = await fetch(serverUrl('/health'), { signal: controller.signal }).then(
    (response) => response.ok,
    () => false,
  );
  clearTimeout(timer);
  // A probe that hung on the network just left says nothing about the present one.
  if (probe < probes.settled) return;
  probes.settled = probe;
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
