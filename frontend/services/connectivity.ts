import NetInfo from '@react-native-community/netinfo';
import { useConnectivity } from '@/store/connectivity';
import { serverUrl } from './server-address';

/** A server that takes longer than this to answer counts as unreachable. */
export const REACHABLE_WITHIN_MS = 5000;
const OFFLINE_PROBE_INTERVAL_MS = 4000;

export function setOnline(isOnline: boolean): void {
  if (useConnectivity.getState().isOnline !== isOnline) useConnectivity.setState({ isOnline });
}

/** A bare request, outside any session. Undefined when no answer comes in time. */
export async function reachServer(
  path: string,
  request?: RequestInit,
): Promise<Response | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REACHABLE_WITHIN_MS);
  return fetch(serverUrl(path), { ...request, signal: controller.signal })
    .catch(() => undefined)
    .finally(() => clearTimeout(timer));
}

const probes = { started: 0, settled: 0 };

export async function checkConnection(): Promise<void> {
  const probe = ++probes.started;
  const response = await reachServer('/health');
  // A probe that hung on the network just left says nothing about the present one.
  if (probe < probes.settled) return;
  probes.settled = probe;
  setOnline(response?.ok ?? false);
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
