import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { userStorage } from '@/services/user-storage';

const reloaders: (() => void)[] = [];

/**
 * Interface state that survives a restart and goes on sign-out, such as filters and drafts. The
 * state is plain JSON; change it with `useStore.setState`.
 */
export function createUserStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name: `store:${name}`,
      storage: createJSONStorage(() => userStorage),
      merge: (stored) => ({ ...initial, ...(stored as Partial<State> | undefined) }),
    }),
  );
  reloaders.push(store.persist.rehydrate);
  return store;
}

/** Sets every user store to what the device holds now. */
export function reloadUserStores(): void {
  reloaders.forEach((reload) => reload());
}
