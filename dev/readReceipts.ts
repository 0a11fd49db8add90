import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { ReceiptReading } from '../domain/documents/scan';
import { toDecimalString } from '../domain/money/decimalString';
import { AppError } from '../domain/protocol/errors';
import { createReceiptReader } from '../functions/src/receipts/createReceiptReader';
import type { ReceiptReader } from '../functions/src/receipts/receiptReader';
import { runCommand } from './commands/runCommand';
import { SetupError } from './stack/setupError';

const USAGE = 'Usage: npm run read-receipts -- [--language en] --out DIRECTORY FILE...';

/** Lines keep their printed amounts, so a discount tied to a line is listed as an adjustment. */
function formatReading({ merchant, date, currency, total, lines, adjustments }: ReceiptReading) {
  const formatAmount = (amount: number) => toDecimalString(amount, currency);
  const lineDiscounts = lines
    .filter(line => line.discount > 0)
    .map(line => ({ kind: 'discount', amount: -line.discount }));
  return {
    merchant,
    date,
    currency,
    total: total === null ? null : formatAmount(total),
    lines: lines.map(({ textOriginal, textTranslated, qty, amount }) => ({
      textOriginal,
      textTranslated,
      qty,
      amount: formatAmount(amount),
    })),
    adjustments: [...lineDiscounts, ...adjustments].map(({ kind, amount }) => ({
      kind,
      amount: formatAmount(amount),
    })),
  };
}

async function readReceiptFile(reader: ReceiptReader, filePath: string, targetLanguage: string) {
  const files = [await readFile(filePath)];
  const startTime = performance.now();
  try {
    const reading = await reader.read({ files, targetLanguage, tripCurrencies: [] });
    return { ...formatReading(reading), ms: Math.round(performance.now() - startTime) };
  } catch (error) {
    return { error: error instanceof AppError ? error.code : String(error) };
  }
}

runCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string', default: 'en' }, out: { type: 'string' } },
  });
  if (!values.out || filePaths.length === 0) {
    throw new SetupError(USAGE);
  }
  await mkdir(values.out, { recursive: true });
  const reader = createReceiptReader();
  for (const filePath of filePaths) {
    const result = await readReceiptFile(reader, filePath, values.language);
    const outputPath = path.join(values.out, `${path.parse(filePath).name}.json`);
    await writeFile(outputPath, `${JSON.stringify(result, null, 2)}\n`);
  }
  await reader.close();
});
