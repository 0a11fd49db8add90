import type { ReceiptLanguage } from './receiptLanguage';

export const turkish: ReceiptLanguage = {
  code: 'tr',
  corrections: [
    // The asterisk before each amount.
    [/¥/g, '*'],
    // The VAT column, "%10".
    [/^(?:[ZXx7%][./]?|1\/)(?=(?:0?[18]|1[08]|20)$)/, '%'],
  ],
  keywords: {
    total: `toplam, genel toplam, top, ödenecek, ödenecek tutar, toplam tutar, tutar,
      ödenecek toplam, kdv dahil tutar`,
    subtotal: 'ara toplam, aratop, matrah, mal hizmet toplam',
    tax: 'kdv, topkdv, toplam kdv, vergi',
    included: 'dahil',
    tip: 'bahşiş',
    service: 'servis, servis bedeli, servis ücreti, hizmet bedeli',
    discount: 'indirim, iskonto, ikram, kampanya',
    rounding: 'yuvarlama',
    deposit: 'depozito',
    void: 'iptal, iade, düzeltme',
    payment: 'nakit, kredi, kredi kartı, kart, banka kartı, ödenen, alınan para',
    change: 'para üstü',
    counter: 'puan, ürün adedi',
    metadata: 'tarih, saat, fiş, fiş no, masa, kasiyer, garson, vd, ekü, adisyon, mersis, z no',
    columnHeader: 'ürün, miktar, fiyat, açıklama, birim, cinsi',
  },
  itemWords: {
    modifier: 'ekstra, acısız, az pişmiş, şekersiz',
    heading: 'içecekler, yiyecekler, tatlılar, başlangıçlar, ana yemekler',
    connector: 've, ile',
    priceCaption: 'fiyat, birim fiyat',
    quantityCaption: 'adet, miktar',
  },
  countUnits: 'ad, adet, adt, porsiyon',
  commonWords: `teşekkür, teşekkürler, ederiz, afiyet olsun, mah, cad, sok, şti, tic, çay, ayran,
    yiyecek, gıda`,
};
