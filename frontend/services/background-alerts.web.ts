/** A browser runs nothing for a closed page. */
export function scheduleAlertChecks(): Promise<void> {
  return Promise.resolve();
}
