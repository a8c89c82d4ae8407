import type { Photo } from '@buurtbaken/schemas/photos';
import { useEffect, useRef, useState } from 'react';
import { errorText } from '@/lib/error-text';
import { newId } from '@/lib/uuid';
import { shrinkPhoto, type LocalPhoto } from '@/services/photo-files';
import { uploadPhoto } from '@/services/photo-upload';

/** A photo that is not on the server yet. */
export interface Upload {
  key: string;
  /** The shrunk file, once it is there. */
  uri?: string;
  progress: number;
  failure?: string;
}

interface PhotoUploads {
  uploads: Upload[];
  /** Why the last file could not be used at all. */
  refusal: string | undefined;
  refuse(reason: string | undefined): void;
  add(files: LocalPhoto[]): Promise<void>;
  retry(upload: Upload): Promise<void>;
  remove(key: string): void;
}

export function usePhotoUploads(
  photos: Photo[],
  onChange: (photos: Photo[]) => void,
): PhotoUploads {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [refusal, refuse] = useState<string>();
  const removed = useRef(new Set<string>());
  const latest = useRef(photos);
  const deliver = useRef(onChange);

  useEffect(() => {
    latest.current = photos;
  }, [photos]);

  useEffect(() => {
    deliver.current = onChange;
    // A photo that arrives after its form has closed must not come back as a new draft.
    return () => {
      deliver.current = () => undefined;
    };
  }, [onChange]);

  function update(key: string, change: Partial<Upload>): void {
    setUploads((all) =>
      all.map((upload) => (upload.key === key ? { ...upload, ...change } : upload)),
    );
  }

  function remove(key: string): void {
    removed.current.add(key);
    setUploads((all) => all.filter((upload) => upload.key !== key));
  }

  async function send({ key, uri }: Pick<Upload, 'key' | 'uri'>): Promise<void> {
    if (!uri || removed.current.has(key)) return;
    update(key, { uri, progress: 0, failure: undefined });
    try {
      const photo = await uploadPhoto(uri, (progress) => update(key, { progress }));
      if (removed.current.has(key)) return;
      // Two photos can arrive before the form has drawn the first.
      latest.current = [...latest.current, photo];
      deliver.current(latest.current);
      remove(key);
    } catch (error) {
      update(key, { failure: errorText(error) });
    }
  }

  async function add(files: LocalPhoto[]): Promise<void> {
    const added = files.map((file) => ({ file, key: newId() }));
    setUploads((all) => [...all, ...added.map(({ key }) => ({ key, progress: 0 }))]);
    // One by one, which keeps their order and holds only one large photo in memory.
    for (const { file, key } of added) {
      try {
        await send({ key, uri: await shrinkPhoto(file) });
      } catch (error) {
        remove(key);
        refuse(errorText(error));
      }
    }
  }

  return { uploads, refusal, refuse, add, remove, retry: send };
}
