import { parseMarkup } from '../../../../../test/support/receiptText';

function parseNames(markup: string) {
  return parseMarkup(markup).lines.map(([, name]) => name);
}

describe('the row that names a row of figures', () => {
  test('is not a modifier between the two', () => {
    const names = parseNames(`
      Avocado Toast
      Add egg
      1 x 9.50|9.50
      Total|9.50`);
    expect(names).toEqual(['Avocado Toast']);
  });

  test('is not a date between the two', () => {
    const names = parseNames(`
      3 Tageskarte
        Gültig am 12.02.2026
        à 64,00|192,00
      Summe|192,00`);
    expect(names).toEqual(['Tageskarte']);
  });

  test('is the one below when a column header precedes the first figures', () => {
    const names = parseNames(`
      ART   UDS  PVP|IMPORTE
      0458123402  1  29,95|29,95
      CAMISA LINO
      0331200114  2  9,95|19,90
      CALCETINES
      Total|49,85`);
    expect(names).toEqual(['CAMISA LINO', 'CALCETINES']);
  });

  test('is the one above when the words among the figures only explain them', () => {
    expect(parseNames('DORITOS\n   2 AT 1 FOR  4.48|8.96\nTotal|8.96')).toEqual(['DORITOS']);
  });

  test('is the one above when the figures have a misread unit', () => {
    expect(parseNames('WAFER\n  2 FCS  3.50|7.00\nTotal|7.00')).toEqual(['WAFER']);
  });
});

describe('a text below a name that fills its column', () => {
  test('is left out when short names have texts in the same position', () => {
    const names = parseNames(`
      1 Wings|15.00
      Buffalo
      1 Buttermilk Fried Chicken Sand|17.00
      Fries
      Total|32.00`);
    expect(names).toEqual(['Wings', 'Buttermilk Fried Chicken Sand']);
  });

  test('is left out when it starts like a modifier', () => {
    const names = parseNames(`
      1 Double Bacon Cheeseburger|17.00
        No pickles
      Total|17.00`);
    expect(names).toEqual(['Double Bacon Cheeseburger']);
  });

  test('is left out when it is a heading', () => {
    const names = parseNames(`
      AGED SIRLOIN STEAK FAMILY PACK|9.20
      BAKERY
      BAGEL|0.80
      Total|10.00`);
    expect(names).toEqual(['AGED SIRLOIN STEAK FAMILY PACK', 'BAGEL']);
  });

  test('is joined without a space when it completes a word', () => {
    const names = parseNames(`
      1 Wiener Schnitzel mit Bratk|24,90
        artoffeln
      Summe|24,90`);
    expect(names).toEqual(['Wiener Schnitzel mit Bratkartoffeln']);
  });

  test('is joined when it is a size', () => {
    expect(parseNames('2 SAN PELLEGRINO\n  750ML @ 8.00|16.00\nTotal|16.00')).toEqual([
      'SAN PELLEGRINO 750ML',
    ]);
  });
});

describe('a column that most items share', () => {
  test.each([
    ['menu numbers', '2  23 Soup  5.50|11.00\n1  147 Rice  3.00|3.00'],
    ['units', '2  NIU  Soup  5.50|11.00\n1  NIU  Rice  3.00|3.00'],
    ['tax rates', 'Soup 13%|11.00\nRice 6%|3.00'],
    ['dates', '06/12/26  Soup|11.00\n06/13/26  Rice|3.00'],
    ['article numbers of any length', '99762 Soup|11.00\n2529 Rice|3.00'],
  ])('is left out if it holds %s', (_, itemMarkup) => {
    expect(parseNames(`${itemMarkup}\nTotal|14.00`)).toEqual(['Soup', 'Rice']);
  });
});

describe('look-alike characters', () => {
  test.each([
    ['Gri11ed Sa1mon', 'Grilled Salmon'],
    ['BABY 60AT', 'BABY GOAT'],
    ['6ARLIC BREAD', 'GARLIC BREAD'],
    ['LEITE C0C0', 'LEITE COCO'],
    ['lced Tea', 'Iced Tea'],
    ['MILK IOOO ML', 'MILK 1000 ML'],
    ['Latte 1602', 'Latte 16oz'],
    ['Cider 0,51', 'Cider 0,5l'],
    ['Butter 2509', 'Butter 250g'],
  ])('in "%s" are repaired', (printedName, expectedName) => {
    expect(parseNames(`${printedName}|6.00\nTotal|6.00`)).toEqual([expectedName]);
  });

  test.each(['Kronenbourg 1664', 'Room 1602', 'Vitamin B12', 'Cream 50ml', 'A1 Sauce'])(
    'in "%s" stay',
    name => {
      expect(parseNames(`${name}|6.00\nTotal|6.00`)).toEqual([name]);
    },
  );
});
