import type { ReceiptLanguage } from './receiptLanguage';
import { CONDENSED_VIEW, DOUBLE_WIDTH_VIEW } from './stripViews';

export const korean: ReceiptLanguage = {
  code: 'ko',
  script: {
    characterPattern: /[가-힣大中小₩※▶]/,
    views: [DOUBLE_WIDTH_VIEW, CONDENSED_VIEW],
    distinctivePattern: /[가-힣]/,
  },
  corrections: [
    [/(?<=\d)7?H$/, '개'],
    // Bitmap fonts draw ㅇ almost square.
    [/(?<=[금가세총] ?)[맥멕먹억역](?![가-힣])/g, '액'],
    [/(?<=\d)민(?=분|$)/g, '인'],
    [/(?<=\d{3} ?)월/g, '원'],
    // Fonts without the won sign print these.
    [/[\\W](?=\d{1,3},\d{3})/g, '₩'],
  ],
  keywords: {
    total: `합계, 총액, 총합계, 합계금액, 합계액, 총금액, 결제금액, 결제액, 받을금액, 청구금액, 청구액,
      판매총액, 총구매액, 결제대상금액, 총결제금액, 판매합계, 매출합계, 주문합계, 내실금액, 내실돈,
      받을돈, 영수금액, 총계, 판매계, 총매출액, 계`,
    subtotal: `소계, 상품합계, 합계수량금액, 과세물품가액, 과세물품, 면세물품가액, 면세물품, 공급가액,
      공급가, 공급금액, 과세금액, 면세금액, 과세액, 과세합, 면세합, 과세, 면세, 판매금액, 과세합계,
      면세합계, 과세매출, 면세매출, 매출금액, 주문금액, 순매출, 물품가액`,
    tax: '부가세, 부가가치세, 세액, 세금, 부가세액',
    included: '포함',
    tip: '팁',
    service: '봉사료, 배달비, 배달팁',
    discount: '할인, 할인금액, 할인액, 할인합계, 총할인, 에누리, 쿠폰, 행사할인',
    rounding: '절사, 단수, 끝전',
    deposit: '보증금, 공병',
    void: '취소, 반품',
    payment: `현금, 카드, 신용카드, 받은금액, 받은돈, 승인금액, 카드결제, 현금결제, 체크카드, 내신금액,
      내신돈, 사용금액, 간편결제, 상품권, 페이, 제로페이, 카카오페이, 네이버페이`,
    change: '거스름돈, 거스름, 잔돈',
    counter: '포인트, 총수량, 적립, 잔액, 품목수, 상품수, 구매수량',
    metadata: `테이블, 사업자, 사업자번호, 전화, 대표, 대표자, 주소, 영수증, 일시, 번호, 계산원,
      승인번호, 카드번호, 주문번호, 가맹점, 할부, 판매일, 판매원, 담당`,
    columnHeader: '상품명, 품명, 메뉴, 메뉴명, 제품명, 단가, 수량, 금액, 품목',
  },
  itemWords: {
    modifier: '포장, 옵션, 선택, 덜맵게',
    heading: '식사류, 음료류, 안주류',
    priceCaption: '단가',
    quantityCaption: '수량',
  },
  countUnits: '개, 병, 인분, 잔',
  commonWords: '감사합니다, 서울, 매장, 교환, 환불',
};
