import { create } from 'zustand';

/** Per event, whether the user wants to go, for as long as the server has not confirmed it. */
export const useWishes = create<Record<string, boolean | undefined>>(() => ({}));

export function setWish(eventId: string, isGoing: boolean | undefined): void {
  useWishes.setState({ [eventId]: isGoing });
}
