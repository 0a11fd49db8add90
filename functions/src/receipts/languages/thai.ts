import type { ReceiptLanguage } from './receiptLanguage';
import { HALF_WIDTH_VIEW, TALL_VIEW } from './stripViews';

export const thai: ReceiptLanguage = {
  code: 'th',
  script: {
    characterPattern: /[ก-๎]/,
    views: [TALL_VIEW, HALF_WIDTH_VIEW],
    distinctivePattern: /[ก-ฮ]/,
  },
  corrections: [
    // The circle of SARA AM is lost below a tone mark.
    [/^(?:น้า|นำ)/, 'น้ำ'],
    [/เเ/g, 'แ'],
    // The narrow font of thermal printers closes the loops that tell consonants apart.
    [/^[ยธก]?อ[ดตศ]ร[วา][มยบ]$/, 'ยอดรวม'],
    [/^[ยธก][อส][ดตแ].{1,3}ทธิ์?/, 'ยอดสุทธิ'],
    [/^[สดคอ]่วน[ลอฮ][ดต]/, 'ส่วนลด'],
    // The stroke of the baht sign is often too faint to read.
    [/(?<![a-z])[B$](?=\d[\d,]*\.\d\d)/gi, '฿'],
  ],
  keywords: {
    total: `รวม, รวมทั้งสิ้น, ยอดรวม, ยอดสุทธิ, รวมสุทธิ, สุทธิ, ทั้งหมด, รวมทั้งหมด, ยอดชำระ,
      รวมเงิน, ยอดเงินสุทธิ, จำนวนเงินรวม, ยอดรวมสุทธิ, ยอดทั้งหมด, ยอดที่ต้องชำระ, รวมยอด, ทั้งสิ้น`,
    subtotal: `รวมเป็นเงิน, ยอดก่อนภาษี, ก่อนภาษี, มูลค่าสินค้า, รวมย่อย, ยอดรวมย่อย, ค่าอาหาร,
      ยอดก่อนส่วนลด, ฐานภาษี, สินค้าที่เสียภาษี, ยกเว้นภาษี`,
    tax: 'ภาษี, ภาษีมูลค่าเพิ่ม',
    included: 'รวมภาษี, รวมภาษีมูลค่าเพิ่มแล้ว',
    tip: 'ทิป',
    service: 'ค่าบริการ, เซอร์วิสชาร์จ, ค่าจัดส่ง, ค่าส่ง',
    discount: 'ส่วนลด, ส่วนลดท้ายบิล, ลดราคา, คูปอง, โปรโมชั่น',
    rounding: 'ปัดเศษ',
    depositOrPrepayment: 'มัดจำ',
    void: 'ยกเลิก',
    payment: `เงินสด, บัตรเครดิต, รับเงิน, รับมา, รับชำระ, ชำระโดย, โอนเงิน, เงินโอน, พร้อมเพย์,
      ทรูมันนี่, วอลเล็ท, คิวอาร์`,
    change: 'เงินทอน, ทอน',
    counter: 'คะแนน, แต้ม, จำนวนชิ้น, จำนวนรายการ, บิลนี้ประหยัด, คงเหลือ',
    metadata: `โต๊ะ, วันที่, เวลา, โทร, พนักงาน, เลขที่, ใบเสร็จ, ใบเสร็จรับเงิน, ใบกำกับภาษี,
      ผู้เสียภาษี, สาขา, ลูกค้า, สมาชิก, แคชเชียร์`,
    columnHeader: 'รายการ, จำนวน, ราคา, สินค้า, หน่วย',
  },
  itemWords: {
    modifier: 'ไม่, เพิ่ม, หวานน้อย, เผ็ดน้อย, กลับบ้าน',
    heading: 'อาหาร, เครื่องดื่ม, ของหวาน',
    connector: 'และ, กับ',
    priceCaption: 'ราคา, หน่วยละ',
    quantityCaption: 'จำนวน',
  },
  countUnits: 'ชิ้น, จาน, แก้ว, ขวด, ที่',
  commonWords: 'ขอบคุณ, บาท, อย่างย่อ, บริษัท, จำกัด',
};
