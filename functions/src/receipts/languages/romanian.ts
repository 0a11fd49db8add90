import type { ReceiptLanguage } from './receiptLanguage';

export const romanian: ReceiptLanguage = {
  code: 'ro',
  keywords: {
    total: 'total, total de plată, de plată, total lei',
    subtotal: 'bază',
    tax: 'tva, total tva',
    included: 'inclus',
    tip: 'bacșiș',
    service: 'taxă serviciu',
    discount: 'reducere',
    rounding: 'rotunjire',
    deposit: 'garanție, garanție sgr, sgr',
    void: 'anulare, stornare, corecție, storno',
    payment: 'numerar, plată, plătit',
    change: 'rest',
    counter: 'puncte, total articole, nr poz',
    metadata: 'masa, casier, casa, bon, cif, cui, data, ora, ospătar',
    columnHeader: 'denumire, cantitate, preț, valoare',
  },
  itemWords: {
    modifier: 'fără, la pachet',
    heading: 'băuturi, mâncare, deserturi',
    connector: 'cu, și, de, la, din',
    priceCaption: 'preț',
    quantityCaption: 'cant, cantitate',
  },
  countUnits: 'buc, bucata, portie',
  commonWords: 'mulțumim, vă, bon fiscal, cod fiscal, str, jud, apă, bere, ciorbă, sector',
};
