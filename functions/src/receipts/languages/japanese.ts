import type { ReceiptLanguage } from './receiptLanguage';
import { CONDENSED_VIEW, DOUBLE_WIDTH_VIEW } from './stripViews';

export const japanese: ReceiptLanguage = {
  code: 'ja',
  script: {
    characterPattern: /[\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Han}※◆★●▲]/u,
    views: [DOUBLE_WIDTH_VIEW, CONDENSED_VIEW],
    distinctivePattern: /(?![ハロカトニエタノイリ])[ぁ-んァ-ヶ]/,
  },
  corrections: [
    // The two halves of a wide ideograph.
    [/言 ?[十†]|(?<=[合小額現信] ?)[十†言](?!\p{Lo})/gu, '計'],
    [/客 ?[真頁]/g, '額'],
    [/(?<=\d)イ[個固]/g, '個'],
    // Ideographs and a hyphen that look like katakana.
    [/(?<=[ァ-ヶ])[一―](?!\p{sc=Han})|(?<=[ァ-ヶ]) ?-(?![ ¥\d])/gu, 'ー'],
    [/八(?=[ァ-ヶ])/g, 'ハ'],
    [/(?<=[ァ-ヶー])口|口(?=[ーッン])/g, 'ロ'],
    [/(?<=[ァ-ヶー])力|力(?=[ーッンツレ])/g, 'カ'],
    [/卜/g, 'ト'],
    // Small kana that were read at full size.
    [/(?<=[キシジチ])ヤ(?=[ーン])/g, 'ャ'],
    [/(?<=[キシジチ])ユ(?=ー)/g, 'ュ'],
    // The base of an added tax is no tax.
    [/外税(?= ?\d+ ?% ?対象)/g, ''],
    // The signs beside figures.
    [/(?<=\d ?[コ個点] ?)メ(?= ?[単@\d])/g, '×'],
    [/\\(?=\d)/g, '¥'],
  ],
  keywords: {
    total: `合計, 合计, 総合計, お会計, 御会計, 会計, お買上計, お買上げ計, お買上合計, 合計金額,
      ご請求額, 請求金額, 総額, 総計, 現計, 信計, 領収金額, 領収額, お支払金額, お支払額, お支払合計,
      税込合計, 税込計, 税込金額, 合計額, お買上金額, お買上げ金額, ご利用金額, 売上合計, 差引合計`,
    subtotal: `小計, 小计, 小計額, 商品合計, 商品計, 商品代金, 税抜, 税抜金額, 対象, 对象, 対象額,
      対象計, 対象金額, 課税対象, 課税計, 本体価格, 本体合計, 本体金額, 非課税, タイショウ`,
    tax: `消費税, 消费税, 消費税等, 外税, 内税, 税, 税額, 税等, 内消費税, 内消費税等, 税額計, 税合計,
      内税計, 外税計, 消費税額, 税金`,
    included: '税込, 内, 含む, うち',
    tip: 'チップ',
    service: 'サービス料, 奉仕料, 深夜料金, 深夜料, 深夜割増',
    discount: `値引, 值引, 値引き, 値引額, 割引, 割引き, 割引額, クーポン, 値下, 還元, ポイント利用,
      まとめ売り, まとめ値引, セット値引, 優待`,
    rounding: '端数, 端数処理, 端数値引',
    deposit: '容器代',
    void: '取消, 返品, 訂正',
    payment: `お預り, お預かり, 預り, 預, 预, 現金, 现金, クレジット, カード, 支払, 電子マネー,
      交通系, paypay, nanaco, waon, suica, 楽天ペイ, 商品券, 金券, 決済, 取引金額`,
    change: 'お釣り, お釣, おつり, 釣銭, つり銭, 釣, 钓',
    counter: '点数, 買上点数, 合計点数, 個数, お買上げ個数, お買上商品数, ポイント, 残高',
    metadata: `レジno, レジ番号, 担当, 責, テーブル, 人数, 客数, 名様, 電話, 伝票, 登録番号, 番号, 取引, 卓,
      領収書, 領収証, レシート, 会員, 承認, 端末`,
    columnHeader: '品名, 商品名, 数量, 単価, 金額',
  },
  itemWords: {
    modifier: '大盛, 少なめ, 持ち帰り, テイクアウト',
    heading: 'お食事, お飲物',
    connector: 'の, と',
    priceCaption: '単価',
    quantityCaption: '数量',
  },
  countUnits: '点, 個, 个, コ, 本, 杯, 皿, 枚, 人前, 名, 単, 单, 単価',
  commonWords: `ありがとう, ございます, ください, ます, 円, 領収, 领收, 軽減税率, 軽, 株式会社,
    丁目, 東京, 様`,
};
