import { ALERT_RADIUS_METERS } from '@buurtbaken/schemas/limits';
import { useIsSubscriber } from './use-is-subscriber';

export function useAlertRadiusKm(): number {
  return ALERT_RADIUS_METERS[useIsSubscriber() ? 'subscriber' : 'free'] / 1000;
}
