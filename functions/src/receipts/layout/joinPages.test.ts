import { toRows } from '../../../../test/support/receiptText';
import { joinPages } from './joinPages';

function joinNames(...pages: string[]): string[] {
  return joinPages(pages.map(toRows)).map(row => row.cells[0].text);
}

test('concatenates pages that do not overlap', () => {
  expect(joinNames('Tea|3.00\nCake|4.00', 'Soup|6.00')).toEqual(['Tea', 'Cake', 'Soup']);
});

test('keeps overlapping rows once', () => {
  const names = joinNames('Tea|3.00\nCake|4.00\nSoup|6.00', 'Cake|4.00\nSoup|6.00\nWine|7.00');
  expect(names).toEqual(['Tea', 'Cake', 'Soup', 'Wine']);
});

test('drops the cut rows at the edges of an overlap', () => {
  const names = joinNames(
    'Tea|3.00\nCake|4.00\nSoup|6.00\nVVlr|/.UU',
    'ieu|J.vv\nCake|4.00\nSoup|6.00\nWine|7.00',
  );
  expect(names).toEqual(['Tea', 'Cake', 'Soup', 'Wine']);
});

test('keeps an item that was ordered again on the next page', () => {
  const names = joinNames('Beer|5.00\nCake|4.00\nSoup|6.00', 'Beer|5.00\nWine|7.00');
  expect(names).toEqual(['Beer', 'Cake', 'Soup', 'Beer', 'Wine']);
});

test('keeps a page that was photographed twice once', () => {
  expect(joinNames('Tea|3.00\nCake|4.00', 'Tea|3.00\nCake|4.00')).toEqual(['Tea', 'Cake']);
});

test('keeps rows that repeat across a page break with other amounts', () => {
  const upperRows = toRows('Organic Mountain Cheese|4.10\nSourdough Farmhouse Loaf|3.20');
  const lowerRows = toRows('Organic Mountain Cheese|5.75\nSourdough Farmhouse Loaf|2.95');
  expect(joinPages([upperRows, lowerRows])).toHaveLength(4);
});
