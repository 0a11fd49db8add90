import type { ReceiptLanguage } from './receiptLanguage';

export const lithuanian: ReceiptLanguage = {
  code: 'lt',
  keywords: {
    total: 'iš viso, viso, mokėti, viso mokėti, suma, mokėtina suma',
    subtotal: 'be pvm, tarpinė suma',
    tax: 'pvm',
    included: 'su pvm',
    tip: 'arbatpinigiai',
    service: 'aptarnavimo mokestis',
    discount: 'nuolaida',
    rounding: 'apvalinimas',
    deposit: 'užstatas, depozitas',
    void: 'anuliuota',
    payment: 'grynais, grynieji, kortele, sumokėta, mokėta',
    change: 'grąža',
    counter: 'taškai',
    metadata: 'stalas, kvitas, kasa, kasininkas, data, kodas, sąskaita',
    columnHeader: 'pavadinimas, kiekis, kiek, kaina',
  },
  itemWords: {
    modifier: 'be, išsinešti',
    heading: 'gėrimai, patiekalai, desertai',
    connector: 'su, ir',
    priceCaption: 'kaina',
    quantityCaption: 'kiekis',
  },
  countUnits: 'vnt',
  commonWords: 'ačiū, uab, įmonės, alus, kava, kvito, aptarnauja',
};
