import { Platform, Share } from 'react-native';
import { appLink } from './server-address';

/** Opens the system's share sheet for a screen, as in `reports/123`, or for a full address. */
export async function shareLink(path: string, title: string): Promise<void> {
  const url = appLink(path);
  // Android shares only the message.
  await Share.share(
    Platform.OS === 'ios' ? { url, message: title } : { title, message: `${title}\n${url}` },
  );
}
