import type { ReceiptLanguage } from './receiptLanguage';

export const estonian: ReceiptLanguage = {
  code: 'et',
  keywords: {
    total: 'kokku, summa, tasuda, maksta, kogusumma',
    subtotal: 'vahesumma, käibemaksuta, neto, km ta',
    tax: 'km, käibemaks',
    included: 'sh, sisaldab',
    tip: 'jootraha',
    service: 'teenustasu',
    discount: 'allahindlus, soodustus',
    rounding: 'ümardus',
    deposit: 'pant',
    void: 'tühistatud',
    payment: 'sularaha, kaart, kaardimakse, pangakaart, makstud',
    change: 'tagasi',
    counter: 'boonus',
    metadata: 'laud, arve, kviitung, kuupäev, kassa, kmkr, tšekk, teenindaja',
    columnHeader: 'nimetus, kogus, hind, toode',
  },
  itemWords: {
    modifier: 'ilma, kaasa',
    heading: 'joogid, toidud, magustoidud',
    connector: 'ja',
    priceCaption: 'hind',
    quantityCaption: 'kogus',
  },
  countUnits: 'tk',
  commonWords: 'täname, aitäh, oü, teie, kell, tellimus, õlu',
};
