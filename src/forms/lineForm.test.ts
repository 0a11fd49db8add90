import { buildLineValues } from '../../test/support/billForms';
import {
  applyQuantityPrefix,
  listLineErrors,
  readLineAmounts,
  setLinePrice,
  toLineTranslations,
} from './lineForm';

describe('readLineAmounts', () => {
  const threeUnits = buildLineValues({ quantityText: '3' });

  test('multiplies a unit price by the quantity', () => {
    expect(readLineAmounts(setLinePrice(threeUnits, 'unitPrice', '4,80'), 'EUR').amount).toBe(1440);
  });

  test('keeps an amount that the quantity does not divide', () => {
    expect(readLineAmounts(setLinePrice(threeUnits, 'amount', '10'), 'EUR').amount).toBe(1000);
  });

  test.each(['-0.25', '− 0,25'])('reads the unit price "%s" as a refund', text => {
    expect(readLineAmounts(setLinePrice(threeUnits, 'unitPrice', text), 'EUR').amount).toBe(-75);
  });

  test('reads a full-width quantity', () => {
    expect(readLineAmounts(buildLineValues({ quantityText: '１２' }), 'EUR').qty).toBe(12);
  });
});

describe('applyQuantityPrefix', () => {
  test.each(['3x Beer', '3 x Beer', '3× Beer', '3X Beer'])('reads "%s" as three units', text => {
    const line = applyQuantityPrefix(buildLineValues({ text, priceText: '' }));
    expect(line).toMatchObject({ quantityText: '3', text: 'Beer' });
  });

  test.each(['7 Up', '4x4 tour', '6 x 0.5l Water', '2 XL Pizza'])('leaves "%s" as typed', text => {
    const line = buildLineValues({ text, priceText: '' });
    expect(applyQuantityPrefix(line)).toEqual(line);
  });

  test('leaves a line that already has a price', () => {
    const line = buildLineValues({ text: '6x Water' });
    expect(applyQuantityPrefix(line)).toEqual(line);
  });
});

describe('listLineErrors', () => {
  test.each([
    { priceText: '0' },
    { quantityText: '999' },
    { text: 'a'.repeat(200) },
    { discountText: '4.50' },
  ])('accepts boundary value %#', overrides => {
    expect(listLineErrors(buildLineValues(overrides), 'EUR')).toEqual([]);
  });

  test.each([
    ['text', 'empty', { text: ' ' }],
    ['text', 'tooLong', { text: 'a'.repeat(201) }],
    ['translation', 'tooLong', { correctedTranslation: 'a'.repeat(201) }],
    ['quantity', 'outOfRange', { quantityText: '1000' }],
    ['quantity', 'outOfRange', { quantityText: '0' }],
    ['quantity', 'outOfRange', { quantityText: '0.35' }],
    ['unitPrice', 'empty', { priceText: '' }],
    ['unitPrice', 'invalidAmount', { priceText: '1,500' }],
    ['unitPrice', 'tooLarge', { priceText: '9999999999', quantityText: '2' }],
    ['discount', 'invalidAmount', { discountText: 'half' }],
    ['discount', 'exceedsAmount', { discountText: '4.51' }],
  ])('reports the %s as %s (case %#)', (field, reason, overrides) => {
    expect(listLineErrors(buildLineValues(overrides), 'EUR')).toEqual([{ field, reason }]);
  });
});

describe('toLineTranslations', () => {
  const line = buildLineValues({
    text: 'Stinco',
    initialTranslation: { sourceText: 'Stinco', text: 'Shin' },
  });

  test('keeps the translation of an unchanged text', () => {
    expect(toLineTranslations(line, 'en')).toEqual({ en: 'Shin' });
  });

  test('omits an uncorrected translation once the text has changed', () => {
    expect(toLineTranslations({ ...line, text: 'Spritz' }, 'en')).toEqual({});
  });

  test('keeps a correction even if the text has changed', () => {
    const editedLine = { ...line, text: 'Stinco di maiale', correctedTranslation: ' Pork shank ' };
    expect(toLineTranslations(editedLine, 'en')).toEqual({ en: 'Pork shank' });
  });

  test('saves a cleared translation as the printed text', () => {
    expect(toLineTranslations({ ...line, correctedTranslation: '' }, 'en')).toEqual({
      en: 'Stinco',
    });
  });

  test('gives a typed line no translation', () => {
    expect(toLineTranslations(buildLineValues(), 'en')).toEqual({});
  });
});
