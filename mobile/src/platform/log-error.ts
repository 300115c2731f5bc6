/** Writes to the device log: Logcat on Android and the unified log on iOS. */
export function logError(error: unknown): void {
  console.error(error);
}
