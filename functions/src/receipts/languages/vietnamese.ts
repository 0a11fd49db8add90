import type { ReceiptLanguage } from './receiptLanguage';

export const vietnamese: ReceiptLanguage = {
  code: 'vi',
  // The underlined sign of the dong is read as a "g".
  corrections: [[/(?<=^-?[\d.,]+[.,]000)g$/g, 'đ']],
  keywords: {
    total: `tổng cộng, tổng, tổng tiền, thanh toán, tổng thanh toán, tổng tiền thanh toán,
      phải trả, khách phải trả, thành tiền, t cộng, tổng số, phải thanh toán,
      tổng số tiền thanh toán, tổng tiền phải trả, tổng thành tiền, khách cần trả`,
    subtotal: 'tạm tính, tiền hàng, tổng tiền hàng, cộng tiền hàng, cộng',
    tax: 'thuế, gtgt, thuế gtgt',
    included: 'đã bao gồm, bao gồm, đã gồm',
    tip: 'tiền boa',
    service: 'phí dịch vụ, phí phục vụ, phụ thu',
    discount: 'giảm giá, chiết khấu, khuyến mãi, giảm, ck',
    rounding: 'làm tròn',
    depositOrPrepayment: 'đặt cọc',
    void: 'hủy món',
    payment: `tiền mặt, khách đưa, tiền khách đưa, khách trả, tiền khách trả, chuyển khoản,
      đã thanh toán`,
    change: 'tiền thừa, tiền thối, trả lại, tiền trả lại, thối lại',
    counter: 'tổng số lượng, tổng sl, điểm',
    metadata: `bàn, ngày, giờ, thu ngân, hóa đơn, số, đt, sđt, nhân viên, mst, hotline, quầy,
      số hđ`,
    product: 'rong biển',
    columnHeader: 'tên hàng, tên món, mặt hàng, sl, số lượng, đơn giá, đ giá, t tiền, đvt, giá',
  },
  itemWords: {
    modifier: 'không, ít, thêm, nhiều, mang về, ghi chú',
    heading: 'đồ ăn, đồ uống, thức uống',
    connector: 'và, với',
    priceCaption: 'giá, giá bán, giá gốc, đơn giá',
    quantityCaption: 'sl, số lượng',
  },
  countUnits: 'cái, ly, lon, chai, phần, đĩa, dĩa, tô, suất, hộp, gói, túi, lốc, bịch, hũ',
  commonWords: `cảm ơn, cám ơn, quý khách, hẹn gặp lại, đường, quận, phường, cơm, phở, bánh, trà,
    sữa, nước`,
};
