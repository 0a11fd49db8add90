import type { ReceiptLanguage } from './receiptLanguage';

export const spanish: ReceiptLanguage = {
  code: 'es',
  tesseractModel: 'spa',
  keywords: {
    total: `total, total a pagar, a pagar, importe total, total importe, total factura,
      total compra, importe, suma`,
    subtotal: 'base, base imponible, neto, op gravada, gravado, bruto, sin iva',
    tax: 'iva, impuesto, impuestos, igic, igv, cuota, impoconsumo, itbis',
    included: 'incluido, incluidos, incluye, con iva',
    tip: 'propina',
    service: 'servicio, cargo por servicio, recargo',
    discount: 'descuento, dto, dcto, promoción, oferta, ahorro, cupón, rebaja',
    rounding: 'redondeo',
    deposit: 'envase',
    void: 'anulación, anulado, devuelto',
    payment:
      'efectivo, efectiu, targeta, tarjeta, entregado, entrega, pagado, contado, pago, cobrado, recibido',
    change: 'cambio, vuelto, devolución, a devolver',
    counter: 'artículos, puntos, por persona, por comensal',
    metadata: `mesa, camarero, mesero, fecha, hora, factura, caja, cajero, teléfono, tlf, telf,
      cif, nif, rfc, ruc, comensales, folio, pedido, taula, cambrer, personas`,
    columnHeader: `cantidad, cant, descripción, artículo, concepto, precio, pvp, producto, descripció, preu, import, unid,
      uds`,
  },
  countUnits: 'ud, uds, un, unid, pza, pz, cant',
  commonWords: `gracias, gràcies, por su, visita, simplificada, atendido, atendió, calle, con, del,
    cerveza, agua, pollo, caña, jamón, le`,
};
