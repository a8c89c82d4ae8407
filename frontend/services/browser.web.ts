/** A new tab, in which the other site can neither reach the app nor tell where one came from. */
export async function openInAppBrowser(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
