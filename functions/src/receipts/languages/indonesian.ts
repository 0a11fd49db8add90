import type { ReceiptLanguage } from './receiptLanguage';

export const indonesian: ReceiptLanguage = {
  code: 'id',
  keywords: {
    total: `total, jumlah, total bayar, total belanja, total harga, total tagihan, tagihan,
      harga jual, total pembayaran, jumlah bayar`,
    subtotal: 'sub jumlah, dpp',
    tax: 'pajak, ppn, pb1, pb, pjk, pajak resto',
    included: 'termasuk',
    tip: 'uang tip',
    service: 'layanan, biaya layanan, servis, ongkir',
    discount: 'diskon, potongan, hemat, anda hemat, voucher, promo',
    rounding: 'pembulatan',
    deposit: 'jaminan',
    void: 'batal',
    payment: 'tunai, bayar, dibayar, kartu, pembayaran, gopay, ovo, qris, bca, mandiri, debet',
    change: 'kembali, kembalian',
    counter: 'jumlah item, jumlah barang, poin',
    metadata: 'meja, kasir, tanggal, struk, nota, telp, npwp, pelanggan, jam, pelayan',
    columnHeader: 'nama, harga, barang, jml, menu',
  },
  itemWords: {
    modifier: 'tanpa, tidak, tambah, pedas, sedang, level, bungkus, dingin, panas, catatan',
    heading: 'makanan, minuman',
    connector: 'dan, dengan',
    priceCaption: 'harga, btl, bks, pak, ktk',
    quantityCaption: 'jml',
  },
  countUnits: 'porsi, buah, bh, gelas',
  commonWords: `terima kasih, jl, anda, kunjungan, nasi, ayam, goreng, teh, mie, bakar, manis,
    jeruk, sapi, kopi, tahu, roti, paket`,
};
