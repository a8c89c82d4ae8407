import { translate } from '@/lib/i18n';
import { showToast } from '@/store/toast';
import { appLink } from './server-address';

export async function shareLink(path: string, title: string): Promise<void> {
  const url = appLink(path);
  if (typeof navigator.share === 'function') {
    // Closing the browser's sheet rejects, and is no failure.
    return navigator.share({ title, url }).catch(() => undefined);
  }
  const { setStringAsync } = await import('expo-clipboard');
  showToast((await setStringAsync(url)) ? translate('common.linkCopied') : url);
}
