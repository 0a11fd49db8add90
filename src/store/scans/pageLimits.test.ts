import { MAX_FILE_BYTES, MAX_INLINE_SCAN_BYTES } from '../../../domain/limits';
import { assertWithinPageLimits } from './pageLimits';

function buildPages(pageCount, byteCount) {
  return Array.from({ length: pageCount }, () => ({ file: { byteCount } }));
}

test('ten uploaded pages of the maximum size are accepted', () => {
  const pages = buildPages(10, MAX_FILE_BYTES);
  expect(() => assertWithinPageLimits(pages, { isInline: false })).not.toThrow();
});

test.each([
  ['tooManyPages', buildPages(11, 1000)],
  ['fileTooLarge', buildPages(1, MAX_FILE_BYTES + 1)],
  ['fileCorrupt', buildPages(1, 0)],
  ['scanTooLarge', buildPages(3, MAX_FILE_BYTES)],
])('inline pages are refused with %s', (code, pages) => {
  expect(() => assertWithinPageLimits(pages, { isInline: true })).toThrow(
    expect.objectContaining({ code }),
  );
});

test('the largest inline scan fits a 32 MB request as base64', () => {
  expect((MAX_INLINE_SCAN_BYTES * 4) / 3).toBeLessThan(31_000_000);
});
