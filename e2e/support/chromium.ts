import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns CHROMIUM_PATH or the Chromium on PATH. Without either, Playwright uses its own. */
export function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
