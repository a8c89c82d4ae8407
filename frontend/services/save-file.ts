import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  text: string;
  mimeType: string;
}

/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
export async function saveTextFile({ name, text, mimeType }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}
