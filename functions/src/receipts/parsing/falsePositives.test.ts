import { parseMarkup, parseRows, toRows } from '../../../../test/support/receiptText';

function parseNames(markup: string) {
  return parseMarkup(markup).lines.map(([, name]) => name);
}

function parseReviewFlags(markup: string) {
  return parseRows(toRows(markup)).lines.map(line => line.needsReview);
}

test.each(['VAT 69 Whisky Large', 'Heineken van het vat', 'Income Tax Cocktail'])(
  'takes "%s" as the last item, not as a tax',
  name => {
    expect(parseNames(`2 Burger|28.00\n${name}|7.00\nTotal|35.00`)).toEqual(['Burger', name]);
  },
);

test('deducts a small deposit below the subtotal from the total', () => {
  const receipt = parseMarkup('Beer|12.00\nChips|3.00\nSubtotal|15.00\nDeposit|-0.60\nTotal|14.40');
  expect(receipt).toMatchObject({ total: 14.4, isBalanced: true });
});

test('does not charge for a return that is summed in parentheses', () => {
  const markup = 'Jacket|60.00\nHat|25.00\nShirt|(20.00)\nSubtotal|(20.00)\nTotal|65.00';
  expect(parseMarkup(markup)).toMatchObject({ lines: { length: 2 }, isBalanced: true });
});

test('does not fill a difference with a tax that the items include', () => {
  const markup = 'Steak|35.00\nWine|20.00\nSubtotal|55.00\nVAT 10%  50.00  5.00|55.00\nTotal|60.00';
  expect(parseMarkup(markup).adjustments).toEqual([]);
});

describe('a fuel name without a pump number or a volume', () => {
  test('does not rename an item', () => {
    const markup = 'Service Wash|12.00\nTotal|12.00\nSave 5c per litre on Diesel';
    expect(parseNames(markup)).toEqual(['Service Wash']);
  });

  test('does not become a line', () => {
    expect(parseNames('The Pump House\nDiesel Street 4\nTotal|42.50\nVisa|42.50')).toEqual([]);
  });
});

describe('an amount that is multiplied by its count', () => {
  test('is marked for review if it is the only one', () => {
    expect(parseReviewFlags('2 Beer|12.00\n1 Wings|9.00\nBurger\nTotal|33.00')).toEqual([
      true,
      false,
    ]);
  });

  test('is not marked if every counted item is multiplied', () => {
    expect(parseReviewFlags('2 Beer|6.00\n3 Wings|9.00\nTotal|39.00')).toEqual([false, false]);
  });
});

test.each([
  ['a vintage', 'Rioja Reserva 2009', 'Olives'],
  ['a cabin number', 'Cabin 802', 'Breakfast'],
  ['a letter that resembles a currency sign', 'Vitamin D', 'Water'],
  ['percentages above any tax rate', 'Lindt 70%', 'Lindt 85%'],
  ['a number that two dishes share', '4 Formaggi', '4 Stagioni'],
])('keeps %s in the names', (_, firstName, secondName) => {
  const markup = `1 ${firstName}|11.00\n1 ${secondName}|12.00\nTotal|23.00`;
  expect(parseNames(markup)).toEqual([firstName, secondName]);
});

test('keeps a column of sizes that are no valid dates', () => {
  const markup = '16/20 Shrimp|18.00\n21/25 Shrimp|14.00\nTotal|32.00';
  expect(parseNames(markup)).toEqual(['16/20 Shrimp', '21/25 Shrimp']);
});

test('does not replace a short drink name with the note above it', () => {
  const markup = '2 x Gin|16.00\nTonic on the side\n2 x Rum|14.00\n2 x Ale|12.00\nTotal|42.00';
  expect(parseNames(markup)[1]).toBe('Rum');
});

test('keeps a set meal whose contents are summed in parentheses as one line', () => {
  const markup =
    'Meal Deal|12.00\n Burger|(9.00)\n Fries|(3.00)\n Total|(12.00)\nShake|5.00\nTotal|17.00';
  expect(parseNames(markup)).toEqual(['Meal Deal', 'Shake']);
});

describe('a total that is small for the local currency', () => {
  const HEADER = 'Jl. Raya Ubud 8, Bali\nTel +62 361 555 123';

  test('is in dollars if the receipt says so', () => {
    const markup = `${HEADER}\nDive|120.00\nGear|30.00\nTotal|150.00\nAll prices in US dollars`;
    expect(parseMarkup(markup, ['IDR'])).toMatchObject({ currency: 'USD', total: 150 });
  });

  test('stays as printed if each item costs a few coins', () => {
    const markup = `${HEADER}\nKantong Plastik|200\nPermen|300\nTotal Rp|500`;
    expect(parseMarkup(markup, ['IDR'])).toMatchObject({ currency: 'IDR', total: 500 });
  });
});
