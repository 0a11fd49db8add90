import type { ReceiptLanguage } from './receiptLanguage';

export const danish: ReceiptLanguage = {
  code: 'da',
  keywords: {
    total: 'i alt, total, at betale, til betaling, beløb, ialt, total dkk',
    subtotal: 'mellemsum, netto, ekskl',
    tax: 'moms',
    included: 'heraf, inkl, udgør',
    tip: 'drikkepenge',
    service: 'gebyr, kortgebyr',
    discount: 'rabat, tilbud',
    rounding: 'afrunding, øreafrunding',
    deposit: 'pant',
    void: 'retur, annulleret, korrektion, korr, fortrudt, rettelse',
    payment: `kontant, dankort, kort, betalt, betalingskort, mobilepay, kreditkort,
      gavekort`,
    change: 'byttepenge, tilbage, penge tilbage',
    counter: 'antal varer',
    metadata: 'bord, kasse, dato, bon, cvr, kvittering, ekspedient, nr, regning, varenr',
    columnHeader: 'antal, vare, pris, tekst',
  },
  itemWords: {
    modifier: 'uden, ekstra',
    heading: 'forretter, hovedretter, desserter, drikkevarer, kolonial, mejeri',
    connector: 'med, m, og, på, i, af',
    priceCaption: 'pris, vægt',
    quantityCaption: 'antal',
  },
  countUnits: 'stk',
  commonWords: `tak, besøget, på gensyn, og, betjent af, du blev, åbningstider, vand, aps, med,
    tak for, butik, ugens, dage, varer, købt, åbent, momsnr, hverdage`,
};
