import { isDeepStrictEqual } from 'node:util';

/** Prints the result. A failure sets the exit code, and later checks still run. */
export function reportCheck(description: string, isPassing: boolean): void {
  console.log(`${isPassing ? 'ok' : 'FAILED'}: ${description}`);
  if (!isPassing) process.exitCode = 1;
}

export function checkEqual(
  description: string,
  actual: unknown,
  expected: unknown
): void {
  // Cloning gives the parsers' null-prototype objects the default prototype.
  const isEqual = isDeepStrictEqual(structuredClone(actual), expected);
  reportCheck(description, isEqual);
  if (isEqual) return;

  console.log(`  expected: ${JSON.stringify(expected)}`);
  console.log(`  actual:   ${JSON.stringify(actual)}`);
}
