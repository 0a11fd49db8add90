import type { ReceiptLanguage } from './receiptLanguage';

export const hungarian: ReceiptLanguage = {
  code: 'hu',
  keywords: {
    total: 'összesen, fizetendő, végösszeg, összeg, mindösszesen',
    subtotal: 'részösszeg, nettó, részösszesen',
    tax: 'áfa, adó',
    included: 'tartalmaz, ebből',
    tip: 'borravaló',
    service: 'szervizdíj, felszolgálási díj, szerviz díj, felszolg díj',
    discount: 'kedvezmény, engedmény, akció, árengedmény, kupon',
    rounding: 'kerekítés',
    deposit: 'betétdíj, visszaváltási díj, göngyöleg',
    void: 'sztornó, visszáru, stornó, érvénytelen',
    payment: 'készpénz, bankkártya, kártya, fizetve, átvett',
    change: 'visszajáró',
    counter: 'pont, árfolyam, euróban',
    metadata: 'nyugta, nyugtaszám, adószám, asztal, pénztáros, dátum, számla, sorszám',
    columnHeader: 'megnevezés, mennyiség, egységár, ár, érték',
  },
  itemWords: {
    modifier: 'elvitel, elvitelre, plusz',
    heading: 'italok, ételek, előételek, főételek, desszertek',
    connector: 'és',
    priceCaption: 'egységár, cikkszám',
    quantityCaption: 'mennyiség, menny',
  },
  countUnits: 'db, adag',
  commonWords: 'köszönjük, viszontlátásra, kft, utca, sör, kávé, leves, vásárlást, zrt, nav',
};
