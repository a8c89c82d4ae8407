import type { ReactNode } from 'react';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { BlankBanner, BlankInterstitial } from './blank-ads';

/** An interstitial is open for as long as it is rendered. */
export type AdSlotProps = { kind: 'banner' } | { kind: 'interstitial'; onClose(): void };

/** The one place where ads enter the app, so that subscribers never get one. */
export function AdSlot(slot: AdSlotProps): ReactNode {
  if (useIsSubscriber()) return null;
  return slot.kind === 'banner' ? <BlankBanner /> : <BlankInterstitial onClose={slot.onClose} />;
}
