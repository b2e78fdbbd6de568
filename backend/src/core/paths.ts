import { fileURLToPath } from 'node:url';

/** A file that ships with the package. The packed command is built to the same depth as this file. */
export const packagePath = (relative: string): string =>
  fileURLToPath(new URL(`../../../${relative}`, import.meta.url));
