/** Logs a failure that the user cannot act on and that loses no data. */
export function logError(error: unknown): void {
  console.warn(error);
}
