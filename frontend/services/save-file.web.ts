import type { TextFile } from './save-file';

export async function saveTextFile({ name, text, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  // Safari reads the address only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), 10_000);
}

/** A download leaves no copy with the app. */
export function forgetSavedFiles(): void {}
