import { photo, type Photo } from '@buurtbaken/schemas/photos';
import { ApiError } from '@/lib/api-error';
import { useSession } from '@/store/session';
import { readReply } from './api';
import { checkConnection } from './connectivity';
import { photoForm } from './photo-form';
import { serverUrl } from './server-address';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Sent with XMLHttpRequest, since `fetch` does not report its progress. */
export async function uploadPhoto(
  uri: string,
  onProgress: (share: number) => void,
): Promise<Photo> {
  const { token } = useSession.getState();
  const form = await photoForm(uri);
  const request = new XMLHttpRequest();
  await new Promise((resolve) => {
    request.open('POST', serverUrl('/photos'));
    request.setRequestHeader('authorization', `Bearer ${token}`);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = resolve;
    request.send(form);
  });
  if (request.status === 0) {
    void checkConnection();
    throw new ApiError('offline');
  }
  return readReply(photo, { status: request.status, text: request.responseText, token });
}
