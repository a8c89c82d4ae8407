import { create } from 'zustand';

/** Offline means that our server cannot be reached, whatever the device says of its network. */
export const useConnectivity = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivity(({ isOnline }) => isOnline);
}
