import type { ReceiptLanguage } from './receiptLanguage';

export const italian: ReceiptLanguage = {
  code: 'it',
  tesseractModel: 'ita',
  keywords: {
    total: `totale, totale complessivo, totale euro, importo totale, totale documento, da pagare,
      totale dovuto, totale conto`,
    subtotal: 'subtotale, imponibile, totale parziale',
    tax: 'iva, imposta, tassa di soggiorno',
    included: 'di cui, inclusa, incluso, compresa',
    tip: 'mancia',
    service: 'servizio, maggiorazione',
    discount: 'sconto, sconti, offerta, buono, promozione, abbuono, risparmio',
    rounding: 'arrotondamento, arrot',
    deposit: 'cauzione, vuoto a rendere',
    void: 'storno, annullo, reso, correzione',
    payment: `contanti, contante, pagamento, pagamento contante, pagamento elettronico, carta,
      bancomat, importo pagato, pagato, non riscosso, carta di credito`,
    change: 'resto',
    counter: 'numero pezzi, n pezzi, articoli, punti, a persona',
    metadata: `tavolo, tav, cassa, operatore, cameriere, scontrino, documento, telefono,
      partita iva, p iva, data, ora, sala, doc`,
    columnHeader: 'descrizione, prezzo, quantità, qtà, articolo, importo',
  },
  countUnits: 'pz, pezzi, qtà',
  commonWords: `grazie, arrivederci, commerciale, vendita, prestazione, fiscale, via, ristorante,
    coperto, coperti, acqua, birra, di, della, alla, preconto, srl`,
};
