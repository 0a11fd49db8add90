import { translateLines } from './translateLines';

test.each([
  ['ja', 'ﾅﾏﾋﾞｰﾙ', 'Draught beer'],
  ['ja', 'ｷﾞｭｳﾆｭｳ 1L', 'Milk 1L'],
  ['ja', 'ﾚｼﾞ袋 M', 'Carrier bag M'],
  ['ja', '瓶ビール', 'Bottle of beer'],
  ['ja', 'お通し', 'Table charge with appetiser'],
  ['ja', '刺身盛り合わせ', 'Sashimi platter'],
  ['ja', '炙りサーモン', 'Grilled salmon'],
  ['ja', '鮭おにぎり', 'Salmon rice ball'],
  ['ja', 'たまごサンド', 'Egg sandwich'],
  ['ja', 'ハンバーグ ライス付き', 'Meat patty with rice'],
  ['zh', '宫保鸡丁', 'Kung pao chicken'],
  ['zh', '红烧牛肉面', 'Braised beef noodles'],
  ['zh', '紅燒牛肉麵', 'Braised beef noodles'],
  ['zh', '清蒸鲈鱼', 'Steamed sea bass'],
  ['zh', '干煸四季豆', 'Stir-fried green beans'],
  ['zh', '熱奶茶', 'Hot milk tea'],
  ['zh', '加一服務費', 'Service charge'],
  ['zh', '鮪魚飯糰', 'Tuna rice ball'],
  ['zh', '大杯冰美式', 'Large iced americano'],
  ['zh', '不要香菜', 'Without coriander'],
  ['ko', '돼지갈비', 'Pork ribs'],
  ['ko', '공기밥', 'Rice'],
  ['ko', '생맥주 500cc', 'Draught beer 500cc'],
  ['ko', '김치볶음밥', 'Kimchi fried rice'],
  ['ko', '오징어볶음', 'Stir-fried squid'],
  ['ko', '고등어구이', 'Grilled mackerel'],
  ['ko', '아이스 아메리카노', 'Iced americano'],
  ['ko', '바닐라라떼', 'Vanilla latte'],
  ['ko', '참치마요삼각김밥', 'Tuna mayonnaise rice ball'],
  ['ko', '종량제봉투20L', 'Bin bags 20L'],
  ['th', 'ข้าวผัดปู', 'Crab fried rice'],
  ['th', 'แกงเขียวหวานไก่', 'Green curry with chicken'],
  ['th', 'ส้มตำปูปลาร้า', 'Green papaya salad'],
  ['th', 'คอหมูย่าง', 'Grilled pork neck'],
  ['th', 'ผัดผักบุ้งไฟแดง', 'Stir-fried water spinach'],
  ['th', 'โจ๊กหมูใส่ไข่', 'Pork rice porridge with egg'],
  ['th', 'น้ำ', 'Water'],
  ['th', 'น้ำแตงโม', 'Watermelon juice'],
  ['th', 'อเมริกาโน่เย็น', 'Iced americano'],
  ['th', 'ถุงพลาสติก', 'Plastic bag'],
  ['vi', 'PHO BO TAI NAM', 'Beef noodle soup'],
  ['vi', 'COM CHIEN HAI SAN', 'Seafood fried rice'],
  ['vi', 'LAU BO', 'Beef hot pot'],
  ['vi', 'CHAO GA', 'Chicken rice porridge'],
  ['vi', 'MUC CHIEN GION', 'Deep-fried squid'],
  ['vi', 'CA PHE SUA DA', 'Iced coffee with condensed milk'],
  ['vi', 'SINH TO XOAI', 'Mango smoothie'],
  ['vi', 'Nước ép dưa hấu', 'Watermelon juice'],
  ['vi', 'KHAN LANH', 'Wet wipes'],
  ['vi', 'Vé người lớn', 'Adult ticket'],
])('from %s, translates "%s" as "%s"', (sourceLanguage, line, expected) => {
  expect(translateLines([line], { sourceLanguage, targetLanguage: 'en' })).toEqual([expected]);
});

test.each([
  ['ja', 'Mushroom risotto', 'きのこのリゾット'],
  ['ja', 'Stir-fried beef', '牛肉炒め'],
  ['ja', 'Burger without onion', 'バーガー 玉ねぎなし'],
  ['zh', 'Grilled salmon with rice', '烤三文鱼配米饭'],
  ['zh', 'Strawberry ice cream', '草莓冰淇淋'],
  ['ko', 'Stir-fried beef', '소고기 볶음'],
  ['ko', 'Mango juice', '망고 주스'],
  ['th', 'Chicken salad', 'สลัดไก่'],
  ['th', 'Mango juice', 'น้ำมะม่วง'],
  ['vi', 'Grilled salmon with rice', 'Cá hồi nướng với cơm'],
  ['vi', 'Bottle of red wine', 'Chai rượu vang đỏ'],
])('into %s, translates "%s" as "%s"', (targetLanguage, line, expected) => {
  expect(translateLines([line], { sourceLanguage: 'en', targetLanguage })).toEqual([expected]);
});

test.each(['Sinh tố bơ', 'SINH TO BO'])(
  'does not translate the avocado in "%s" as its homographs butter or beef',
  line => {
    const [translation] = translateLines([line], { sourceLanguage: 'vi', targetLanguage: 'en' });
    expect(translation).toMatch(/^(avocado )?smoothie$/i);
  },
);
