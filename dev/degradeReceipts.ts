import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from './commands/runCommand';
import { DEGRADATIONS, photographReceipt } from './receipts/photographReceipt';
import { SetupError } from './stack/setupError';

const USAGE = 'Usage: npm run degrade-receipts -- --out DIRECTORY IMAGE...';

// Writes a copy of each image into one subdirectory for each degradation.
runCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  if (!values.out || filePaths.length === 0) {
    throw new SetupError(USAGE);
  }
  for (const [name, degradation] of Object.entries(DEGRADATIONS)) {
    const outputDirectory = path.join(values.out, name);
    await mkdir(outputDirectory, { recursive: true });
    for (const filePath of filePaths) {
      const photo = await photographReceipt(await readFile(filePath), degradation);
      await writeFile(path.join(outputDirectory, `${path.parse(filePath).name}.jpg`), photo);
    }
  }
});
