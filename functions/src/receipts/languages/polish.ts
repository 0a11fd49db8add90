import type { ReceiptLanguage } from './receiptLanguage';

export const polish: ReceiptLanguage = {
  code: 'pl',
  keywords: {
    total: 'suma, suma pln, razem, do zapłaty, łącznie, razem do zapłaty',
    subtotal: `sprzedaż opodatkowana, sprzed opod, sprzedaż opod, sprzedaż, sp op, sprz opod,
      podsuma, netto, sprzed opod ptu`,
    tax: 'ptu, podatek, kwota ptu, kwota',
    included: 'w tym',
    tip: 'napiwek',
    service: 'serwis, opłata serwisowa',
    discount: 'rabat, upust, opust, obniżka, promocja, zniżka, opusty',
    rounding: 'zaokrąglenie',
    deposit: 'kaucja, opakowania zwrotne',
    void: 'storno, anulowano',
    payment: 'gotówka, karta, płatność, wpłata, zapłacono, wpłacono',
    change: 'reszta',
    counter: 'punkty, opusty łącznie, oszczędzasz, udzielono łącznie',
    metadata: 'nip, kasa, kasjer, nr, stolik, kelner, wydruk, bdo, paragon',
    columnHeader: 'nazwa, ilość, cena, wartość',
  },
  itemWords: {
    modifier: 'bez, dodatek, na wynos',
    heading: 'napoje, przystawki, dania główne, desery',
    connector: 'z, ze, i, w, na, po, do',
    priceCaption: 'cena, waga, opak',
    quantityCaption: 'ilość',
  },
  countUnits: 'szt, op, porcja',
  commonWords: `fiskalny, dziękujemy, zapraszamy, rozliczenie, płatności, ul, piwo, woda, kawa,
    rachunek`,
};
