import type { TFunction } from 'i18next';
import type { InterfaceLanguage } from '../../domain/languages';
import {
  MAX_BILLS_PER_TRIP,
  MAX_FAILED_SCANS_PER_HOUR,
  MAX_FILE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_INLINE_SCAN_BYTES,
  MAX_MEMBERS_PER_TRIP,
  MAX_PAGES_PER_SCAN,
} from '../../domain/limits';
import { toErrorInfo } from '../../domain/protocol/errors';
import { createAmountFormatter } from './formatAmount';

export function formatErrorMessage(
  language: InterfaceLanguage,
  t: TFunction<'errors'>,
  error: unknown,
): string {
  const { formatCount, formatMoney } = createAmountFormatter(language);
  const { code, params = {} } = toErrorInfo(error);
  const { amount, currency } = params;
  const hasAmount = typeof amount === 'number' && typeof currency === 'string';
  return t(code, {
    amount: hasAmount ? formatMoney(Math.abs(amount), currency) : '',
    maxMembers: MAX_MEMBERS_PER_TRIP,
    maxBills: formatCount(MAX_BILLS_PER_TRIP),
    maxPages: MAX_PAGES_PER_SCAN,
    maxFailedScans: MAX_FAILED_SCANS_PER_HOUR,
    maxFileMegabytes: MAX_FILE_BYTES / 1024 / 1024,
    maxScanMegabytes: MAX_INLINE_SCAN_BYTES / 1024 / 1024,
    maxMegapixels: MAX_IMAGE_PIXELS / 1_000_000,
  });
}
