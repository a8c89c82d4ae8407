import { useSocketEvent } from '@/hooks/use-socket';
import { forgetHelpPost } from '@/services/help-cache';

export function HelpListener(): null {
  useSocketEvent('help:changed', forgetHelpPost);
  return null;
}
