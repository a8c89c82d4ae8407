/** A browser downloads a calendar file, so the page stays. A new tab would meet the pop-up blocker. */
export async function openCalendarFile(url: string): Promise<void> {
  window.location.assign(url);
}
