import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Writes `{relativePath: content}` under `directory`. */
export async function writeFiles(directory, contentsByPath) {
  for (const [path, content] of Object.entries(contentsByPath)) {
    await fs.mkdir(dirname(join(directory, path)), { recursive: true });
    await fs.writeFile(join(directory, path), content);
  }
}
