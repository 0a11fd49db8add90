import type { ReceiptLanguage } from './receiptLanguage';
import { DOUBLE_WIDTH_VIEW, TALL_VIEW } from './stripViews';

export const chinese: ReceiptLanguage = {
  code: 'zh',
  script: {
    characterPattern: /[\p{scx=Han}★]/u,
    distinctivePattern: /\p{sc=Han}/u,
    views: [DOUBLE_WIDTH_VIEW, TALL_VIEW],
  },
  keywords: {
    total: `合计, 总计, 总额, 总金额, 应付, 应收, 消费合计, 应付金额, 应收金额, 总价, 共计, 实付合计,
      应付合计, 合計, 總計, 總額, 總金額, 應付, 應收, 總數, 應付金額, 應收金額, 發票金額, 總共`,
    subtotal: `小计, 原价, 原价合计, 商品合计, 菜品合计, 消费金额, 订单金额, 訂單金額, 小計, 銷售額,
      項目總計, 原價, 消費金額`,
    tax: '税额, 税金, 增值税, 稅額, 營業稅',
    included: '含税, 含稅',
    tip: '小费, 小費, 貼士',
    service: '服务费, 配送费, 服務費, 加一, 加一服務費',
    discount: `优惠, 折扣, 减免, 满减, 立减, 优惠券, 节省, 抵扣, 让利, 優惠, 折讓, 折抵, 折價, 扣減,
      節省`,
    rounding: '抹零, 舍入, 去零, 捨入, 調整, 尾數',
    depositOrPrepayment: '押金',
    void: '退菜, 退货, 退貨',
    payment: `现金, 微信, 支付宝, 实收, 实付, 付款, 支付, 银行卡, 刷卡, 收款, 已付, 現金, 信用卡, 實收,
      實付, 八達通, 悠遊卡, 支付寶`,
    change: '找零, 找回, 找赎, 找續, 找贖, 找錢',
    counter: '件数, 总数量, 积分, 余额, 总件数, 件數, 點數, 總數量, 積分, 餘額',
    metadata: `单号, 桌号, 台号, 人数, 收银员, 收银, 电话, 时间, 日期, 流水号, 服务员, 地址, 机号,
      單號, 桌號, 檯號, 人數, 電話, 時間, 機號, 編號, 序號, 號碼, 收銀, 員工`,
    columnHeader: '品名, 名称, 菜品, 商品, 数量, 单价, 金额, 规格, 菜名, 數量, 單價, 金額',
  },
  itemWords: {
    modifier:
      '少冰, 去冰, 走冰, 少甜, 少糖, 半糖, 微糖, 无糖, 無糖, 微辣, 中辣, 不要, 常温, 正常, 备注, 備註, 打包',
    heading: '饮料类, 飲品類, 主食类, 凉菜类, 热菜类',
    connector: '配',
    priceCaption: '单价, 單價, 售价, 售價, 特价, 特價, 会员价',
    quantityCaption: '数量, 數量',
  },
  countUnits: '份, 个, 杯, 瓶, 件, 位, 碗, 只, 例, 串, 盒, 包, 個',
  commonWords: '谢谢, 欢迎, 光临, 惠顾, 结账单, 请, 小票, 消费, 謝謝, 歡迎, 光臨, 發票, 饭, 鸡',
};
