import type { ReceiptLanguage } from './receiptLanguage';

export const korean: ReceiptLanguage = {
  code: 'ko',
  tesseractModel: 'kor',
  script: /\p{Script=Hangul}/u,
  keywords: {
    total: `합계, 총액, 총합계, 합계금액, 총금액, 결제금액, 받을금액, 청구금액, 판매총액,
      총구매액, 결제대상금액, 총결제금액, 판매합계, 매출합계, 주문합계, 계`,
    subtotal: `소계, 과세물품가액, 과세물품, 면세물품가액, 면세물품, 공급가액, 공급가, 과세금액,
      과세, 면세, 판매금액, 과세합계, 과세매출, 주문금액, 순매출, 물품가액`,
    tax: '부가세, 부가가치세, 세액, 세금, 부가세액',
    included: '포함',
    tip: '팁',
    service: '봉사료, 배달비, 배달팁',
    discount: '할인, 할인금액, 에누리, 쿠폰, 행사할인',
    rounding: '절사, 단수',
    deposit: '보증금, 공병',
    void: '취소, 반품',
    payment: '현금, 카드, 신용카드, 받은금액, 받은돈, 승인금액, 카드결제, 체크카드, 내신금액',
    change: '거스름돈, 거스름, 잔돈',
    counter: '포인트, 총수량, 적립, 잔액, 품목수',
    metadata: `테이블, 사업자, 사업자번호, 전화, 대표, 대표자, 주소, 영수증, 일시, 번호, 계산원,
      승인번호, 할부, 판매일`,
    columnHeader: '상품명, 품명, 메뉴, 메뉴명, 단가, 수량, 금액, 품목',
  },
  countUnits: '개, 병, 인분, 잔',
  commonWords: '감사합니다, 서울, 매장, 교환, 환불',
};
