import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { readRecognizerFiles } from '../../functions/src/receipts/recognition/recognitionModels';
import { runCommand } from '../commands/runCommand';
import { SetupError } from '../stack/setupError';
import { composeText, toLabels } from './composeText';
import { photographText } from './photographText';
import { printText } from './printText';
import { listClasses, TRAINING_SCRIPTS, type TrainingScript } from './trainingScripts';

const USAGE = 'Usage: npm run write-samples -- --out DIRECTORY';
const SHARD_SIZE = 2500;

/** Returns one line of JSON for each sample. */
async function drawSamples(script: TrainingScript): Promise<string> {
  const classes = new Set(listClasses(script));
  const lines: string[] = [];
  while (lines.length < SHARD_SIZE) {
    const text = composeText(script);
    const labels = toLabels(text);
    const isValid = labels.length > 0 && labels.every(label => classes.has(label));
    const printedText = isValid && printText(text, script);
    if (printedText) {
      const { width, pixels } = photographText(printedText, script.stretch);
      lines.push(JSON.stringify({ labels, width, pixels: Buffer.from(pixels).toString('base64') }));
    }
    // Canvases are only freed between turns of the event loop.
    await setImmediate();
  }
  return lines.join('\n');
}

// Writes the input of train_letters.py: PaddleOCR's recognizer, and each script's classes and samples.
runCommand(async () => {
  const { out: outputDirectory } = parseArgs({ options: { out: { type: 'string' } } }).values;
  if (!outputDirectory) {
    throw new SetupError(USAGE);
  }
  // The training would reuse the features of earlier samples.
  if (existsSync(outputDirectory)) {
    throw new SetupError(`--out must be a new directory, but ${outputDirectory} exists`);
  }
  await mkdir(outputDirectory, { recursive: true });
  const writeOutput = (fileName: string, content: string | Uint8Array) =>
    writeFile(path.join(outputDirectory, fileName), content);
  await writeOutput('recognizer.onnx', (await readRecognizerFiles()).paddleBytes);
  for (const [name, script] of Object.entries(TRAINING_SCRIPTS)) {
    await writeOutput(`${name}.json`, JSON.stringify(listClasses(script)));
    for (let index = 0; index * SHARD_SIZE < script.sampleCount; index++) {
      await writeOutput(`${name}-${index}.jsonl`, await drawSamples(script));
    }
  }
});
