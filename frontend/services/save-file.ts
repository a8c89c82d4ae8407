import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  text: string;
  mimeType: string;
}

const savedFolder = (): Directory => new Directory(Paths.cache, 'saved');

/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
export async function saveTextFile({ name, text, mimeType }: TextFile): Promise<void> {
  const folder = savedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Not done after each share, since the receiving app may read the file later. */
export function forgetSavedFiles(): void {
  const folder = savedFolder();
  if (folder.exists) folder.delete();
}
