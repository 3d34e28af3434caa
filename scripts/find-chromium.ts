import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium executable on `PATH`. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  ).find((candidatePath) => existsSync(candidatePath));

  if (executablePath === undefined) {
    throw new Error(
      `Chromium not found: PATH has none of ${EXECUTABLE_NAMES.join(', ')}. ` +
        'Install Chromium, or set CHROMIUM_PATH to its executable.'
    );
  }
  return executablePath;
}
