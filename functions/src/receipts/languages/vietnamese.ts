import type { ReceiptLanguage } from './receiptLanguage';

export const vietnamese: ReceiptLanguage = {
  code: 'vi',
  tesseractModel: 'vie',
  keywords: {
    total: `tổng cộng, tổng, tổng tiền, thanh toán, tổng thanh toán, tổng tiền thanh toán,
      phải trả, khách phải trả, thành tiền, t cộng, tổng số, phải thanh toán`,
    subtotal: 'tạm tính, tiền hàng, tổng tiền hàng, cộng tiền hàng, cộng',
    tax: 'thuế, gtgt, thuế gtgt',
    included: 'đã bao gồm, bao gồm, đã gồm',
    tip: 'tiền boa',
    service: 'phí dịch vụ, phí phục vụ, phụ thu',
    discount: 'giảm giá, chiết khấu, khuyến mãi, giảm, ck',
    rounding: 'làm tròn',
    deposit: 'đặt cọc',
    void: 'hủy món',
    payment: `tiền mặt, khách đưa, tiền khách đưa, khách trả, tiền khách trả, chuyển khoản,
      đã thanh toán`,
    change: 'tiền thừa, tiền thối, trả lại, tiền trả lại, thối lại',
    counter: 'tổng số lượng, tổng sl, điểm',
    metadata: `bàn, ngày, giờ, thu ngân, hóa đơn, số, đt, sđt, nhân viên, mst, hotline, quầy,
      số hđ`,
    columnHeader: 'tên hàng, tên món, mặt hàng, sl, số lượng, đơn giá, đ giá, t tiền, đvt, giá',
  },
  countUnits: 'cái, ly, lon, chai, phần, đĩa, dĩa, tô, suất',
  commonWords: `cảm ơn, cám ơn, quý khách, hẹn gặp lại, đường, quận, phường, cơm, phở, bánh, trà,
    sữa, nước`,
};
