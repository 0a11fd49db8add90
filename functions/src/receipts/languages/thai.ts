import type { ReceiptLanguage } from './receiptLanguage';

export const thai: ReceiptLanguage = {
  code: 'th',
  tesseractModel: 'tha',
  script: /\p{Script=Thai}/u,
  corrections: [
    // Tesseract emits SARA AM as its two parts, and loses its circle below a tone mark.
    [/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33'],
    [/^(?:น้า|นำ)/, 'น้ำ'],
    [/เเ/g, 'แ'],
  ],
  keywords: {
    total: `รวม, รวมทั้งสิ้น, ยอดรวม, ยอดสุทธิ, รวมสุทธิ, สุทธิ, ทั้งหมด, รวมทั้งหมด, ยอดชำระ,
      รวมเงิน, ยอดเงินสุทธิ, จำนวนเงินรวม`,
    subtotal: 'รวมเป็นเงิน, ยอดก่อนภาษี, ก่อนภาษี, มูลค่าสินค้า, รวมย่อย, ยอดรวมย่อย, ค่าอาหาร',
    tax: 'ภาษี, ภาษีมูลค่าเพิ่ม',
    included: 'รวมภาษี, รวมภาษีมูลค่าเพิ่มแล้ว',
    tip: 'ทิป',
    service: 'ค่าบริการ, เซอร์วิสชาร์จ',
    discount: 'ส่วนลด, คูปอง',
    rounding: 'ปัดเศษ',
    deposit: 'มัดจำ',
    void: 'ยกเลิก',
    payment: 'เงินสด, บัตรเครดิต, รับเงิน, รับมา, ชำระโดย, โอนเงิน, พร้อมเพย์',
    change: 'เงินทอน, ทอน',
    counter: 'คะแนน, แต้ม, จำนวนชิ้น, จำนวนรายการ',
    metadata: `โต๊ะ, วันที่, เวลา, โทร, พนักงาน, เลขที่, ใบเสร็จ, ใบกำกับภาษี, ผู้เสียภาษี, สาขา,
      ลูกค้า`,
    columnHeader: 'รายการ, จำนวน, ราคา, สินค้า, หน่วย',
  },
  countUnits: 'ชิ้น, จาน, แก้ว, ขวด, ที่',
  commonWords: 'ขอบคุณ, บาท, อย่างย่อ, บริษัท, จำกัด',
};
