import { createEventWording, type EventWording } from '@/lib/events/wording';
import { useFormat } from './use-format';
import { useT } from './use-t';

export function useEventWording(): EventWording {
  return createEventWording(useT(), useFormat());
}
