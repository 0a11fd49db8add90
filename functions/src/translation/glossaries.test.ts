import { TRANSLATION_LANGUAGES } from '../../../domain/languages';
import brands from './brands.json';
import { GLOSSARIES } from './glossaries';
import { translateLines } from './translateLines';

const COMPLETE_LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl'];
const MASTER_IDS = Object.keys(GLOSSARIES.en.entries);

/** By language, lines as a till prints them and their English translations. */
const RECEIPT_LINES = {
  et: [
    ['Kanasupp', 'Chicken soup'],
    ['Lõhe riisiga', 'Salmon with rice'],
  ],
  lt: [
    ['Šaltibarščiai', 'Cold beetroot soup'],
    ['KAVA SU PIENU', 'Coffee with milk'],
  ],
  ro: [
    ['APA PLATA', 'Still water'],
    ['Piept de pui la grătar', 'Grilled chicken breast'],
  ],
  fr: [
    ['ENTRECOTE SCE POIVRE', 'Rib-eye steak with pepper sauce'],
    ["EPAULE D'AGNEAU CONFITE", 'Confit lamb shoulder'],
    ['BTL EAU GAZ', 'Bottle of sparkling water'],
    ['LAIT 1/2 ECREME 1L', 'Semi-skimmed milk 1L'],
    ['GRANDE FRITE', 'Large fries'],
    ['CHOCOLATINE', 'Chocolate croissant'],
    ['RENVERSE', 'Coffee with milk'],
    ['CROUSTILLES', 'Crisps'],
  ],
  es: [
    ['CAÑA', 'Small beer'],
    ['AGUA C/GAS', 'Sparkling water'],
    ['CHIPIRONES PLANCHA', 'Grilled baby squid'],
    ['RACION PULPO GALLEGA', 'Portion of octopus with paprika'],
    ['GALLETAS CHOCO', 'Chocolate biscuits'],
    ['BIFE CHORIZO', 'Sirloin steak'],
    ['JUGO DE DURAZNO', 'Peach juice'],
    ['PA AMB TOMAQUET', 'Bread with tomato'],
  ],
  pt: [
    ['MEIA DE LEITE', 'Coffee with milk'],
    ['PASTEL NATA', 'Custard tart'],
    ['DOURADA GRELH.', 'Grilled sea bream'],
    ['BIFE VAZIA C/ BATATA FRITA', 'Sirloin steak with fries'],
    ['LEITE M/G 1L', 'Semi-skimmed milk 1L'],
    ['SANGRIA TINTA 1L', 'Sangria 1L'],
    ['CHOPP 300ML', 'Draught beer 300ML'],
    ['SUCO ABACAXI C/ HORTELA', 'Pineapple juice with mint'],
    ['PORTO', 'Port wine'],
  ],
  nl: [
    ['KOFFIE VERKEERD', 'Coffee with milk'],
    ['SPA ROOD', 'Sparkling water'],
    ['APPELTAART M. SLAGROOM', 'Apple pie with whipped cream'],
    ['AH HALFV MELK', 'AH semi-skimmed milk'],
    ['MOSTERDSOEP', 'Mustard soup'],
    ['KALFSOESTER', 'Escalope'],
    ['DAGKAART VOLW.', 'Adult day ticket'],
    ['PINTJE', 'Small beer'],
  ],
  pl: [
    ['ZUREK W CHLEBIE', 'Sour rye soup in bread'],
    ['KOTLET SCHAB.Z FRYTKAMI', 'Breaded pork cutlet with fries'],
    ['Tatar z łososia', 'Salmon tartare'],
    ['Kawa z mlekiem owsianym', 'Coffee with oat milk'],
    ['CHLEB ZYTNI KROJ.', 'Sliced rye bread'],
    ['Woda niegaz. 0,33', 'Still water 0,33'],
    ['Opłata klimatyczna', 'Tourist tax'],
    ['WODA N/GAZ', 'Still water'],
  ],
  cs: [
    ['HOVEZI GULAS S KNEDLIKEM', 'Beef goulash with dumplings'],
    ['Kuřecí řízek s bramb. kaší', 'Chicken schnitzel with mashed potato'],
    ['Vepř. koleno pečené', 'Roast pork knuckle'],
    ['Filet z candáta', 'Pike-perch fillet'],
    ['MLEKO POLOTUCNE 1L', 'Semi-skimmed milk 1L'],
    ['COKOLADA HORKA', 'Dark chocolate'],
    ['Kuracie prsia s ryžou', 'Chicken breast with rice'],
  ],
  hr: [
    ['CEVAPI U LEPINJI', 'Grilled minced meat rolls in flatbread'],
    ['Brancin s gradela', 'Grilled sea bass'],
    ['Salata od hobotnice', 'Octopus salad'],
    ['Teletina ispod peke', 'Slow-cooked veal'],
    ['VINO CRNO 0,2', 'Red wine 0,2'],
    ['POVRATNA NAKNADA', 'Deposit'],
    ['Teleća čorba', 'Veal soup'],
    ['Juha od kozica', 'Prawn soup'],
  ],
  el: [
    ['ΧΩΡΙΑΤΙΚΗ', 'Greek salad'],
    ['ΛΟΥΚΑΝΙΚΟ ΧΩΡΙΑΤΙΚΟ', 'Country-style sausage'],
    ['ΤΣΙΠΟΥΡΑ ΨΗΤΗ', 'Grilled sea bream'],
    ['ΑΡΝΑΚΙ ΦΟΥΡΝΟΥ ΜΕ ΠΑΤΑΤΕΣ', 'Baked lamb with potatoes'],
    ['ΜΕΛΙΤΖΑΝΟΣΑΛ.', 'Aubergine dip'],
    ['ΚΡΑΣΙ ΧΥΜΑ ΚΟΚΚΙΝΟ', 'House red wine'],
    ['ΧΑΡΤΙ ΥΓΕΙΑΣ', 'Toilet paper'],
    ['ΕΛΛΗΝΙΚΟΣ', 'Greek coffee'],
  ],
  tr: [
    ['MERCİMEK ÇORBASI', 'Lentil soup'],
    ['KUZU SIS', 'Lamb skewer'],
    ['LEVREK IZGARA', 'Grilled sea bass'],
    ['FISTIKLI BAKLAVA', 'Pistachio baklava'],
    ['NAR SUYU', 'Pomegranate juice'],
    ['TUVALET KAGIDI', 'Toilet paper'],
    ['KUVER', 'Cover charge'],
  ],
  sv: [
    ['KÖTTBULLAR M. POTATISMOS', 'Meatballs with mashed potato'],
    ['STOR STARK 50CL', 'Draught beer 50CL'],
    ['RAKMACKA', 'Open prawn sandwich'],
    ['Fisksoppa m aioli', 'Fish soup with aioli'],
    ['Renfilé', 'Reindeer fillet'],
    ['APELSINJUIC', 'Orange juice'],
    ['Enkelbiljett vuxen', 'Adult single ticket'],
  ],
  da: [
    ['FADØL STOR', 'Large draught beer'],
    ['Frikadeller m rødkål', 'Meatballs with red cabbage'],
    ['RUGBROED', 'Rye bread'],
    ['HK. OKSEKØD 8-12%', 'Minced beef 8-12%'],
    ['Rødspættefilet', 'Plaice fillet'],
    ['Opvaskemid', 'Washing-up liquid'],
    ['Lettmelk 1L', 'Semi-skimmed milk 1L'],
  ],
  fi: [
    ['Poronkäristys ja perunamuusi', 'Sautéed reindeer and mashed potato'],
    ['ISO TUOPPI', 'Large draught beer'],
    ['Paistettua kuhaa', 'Fried pike-perch'],
    ['Savulohisalaatti', 'Smoked salmon salad'],
    ['LAKTON MAITOJUOMA', 'Lactose-free milk'],
    ['RUISLEIPA', 'Rye bread'],
    ['HERNEKEITT', 'Pea soup'],
  ],
  hu: [
    ['GULYASLEVES', 'Goulash soup'],
    ['Fogasfilé roston', 'Grilled pike-perch fillet'],
    ['Meggyes rétes', 'Sour cherry strudel'],
    ['Kávé tej nélkül', 'Coffee without milk'],
    ['Szénsavmentes ásványvíz', 'Still mineral water'],
    ['VISSZAVALTASI DIJ', 'Deposit'],
    ['Szervizdíj 12%', 'Service charge 12%'],
  ],
  id: [
    ['NASI GORENG AYAM', 'Chicken fried rice'],
    ['NASGOR SEAFOOD', 'Fried rice with seafood'],
    ['ES TEH MANIS', 'Sweet iced tea'],
    ['CAH KANGKUNG', 'Stir-fried water spinach'],
    ['SOP BUNTUT', 'Oxtail soup'],
    ['TIKET MASUK DEWASA', 'Adult admission'],
    ['NASI LEMAK AYAM', 'Coconut rice with chicken'],
  ],
  ja: [
    ['ﾅﾏﾋﾞｰﾙ', 'Draught beer'],
    ['ｷﾞｭｳﾆｭｳ 1L', 'Milk 1L'],
    ['ﾚｼﾞ袋 M', 'Carrier bag M'],
    ['瓶ビール', 'Bottle of beer'],
    ['お通し', 'Table charge with appetiser'],
    ['刺身盛り合わせ', 'Sashimi platter'],
    ['炙りサーモン', 'Grilled salmon'],
    ['鮭おにぎり', 'Salmon rice ball'],
    ['たまごサンド', 'Egg sandwich'],
    ['ハンバーグ ライス付き', 'Meat patty with rice'],
  ],
  zh: [
    ['宫保鸡丁', 'Kung pao chicken'],
    ['红烧牛肉面', 'Braised beef noodles'],
    ['紅燒牛肉麵', 'Braised beef noodles'],
    ['清蒸鲈鱼', 'Steamed sea bass'],
    ['干煸四季豆', 'Stir-fried green beans'],
    ['熱奶茶', 'Hot milk tea'],
    ['加一服務費', 'Service charge'],
    ['鮪魚飯糰', 'Tuna rice ball'],
    ['大杯冰美式', 'Large iced americano'],
    ['不要香菜', 'Without coriander'],
  ],
  ko: [
    ['돼지갈비', 'Pork ribs'],
    ['공기밥', 'Rice'],
    ['생맥주 500cc', 'Draught beer 500cc'],
    ['김치볶음밥', 'Kimchi fried rice'],
    ['오징어볶음', 'Stir-fried squid'],
    ['고등어구이', 'Grilled mackerel'],
    ['아이스 아메리카노', 'Iced americano'],
    ['바닐라라떼', 'Vanilla latte'],
    ['참치마요삼각김밥', 'Tuna mayonnaise rice ball'],
    ['종량제봉투20L', 'Bin bags 20L'],
  ],
  th: [
    ['ข้าวผัดปู', 'Crab fried rice'],
    ['แกงเขียวหวานไก่', 'Green curry with chicken'],
    ['ส้มตำปูปลาร้า', 'Green papaya salad'],
    ['คอหมูย่าง', 'Grilled pork neck'],
    ['ผัดผักบุ้งไฟแดง', 'Stir-fried water spinach'],
    ['โจ๊กหมูใส่ไข่', 'Pork rice porridge with egg'],
    ['น้ำ', 'Water'],
    ['น้ำแตงโม', 'Watermelon juice'],
    ['อเมริกาโน่เย็น', 'Iced americano'],
    ['ถุงพลาสติก', 'Plastic bag'],
  ],
  vi: [
    ['PHO BO TAI NAM', 'Beef noodle soup'],
    ['COM CHIEN HAI SAN', 'Seafood fried rice'],
    ['LAU BO', 'Beef hot pot'],
    ['CHAO GA', 'Chicken rice porridge'],
    ['MUC CHIEN GION', 'Deep-fried squid'],
    ['CA PHE SUA DA', 'Iced coffee with condensed milk'],
    ['SINH TO XOAI', 'Mango smoothie'],
    ['Nước ép dưa hấu', 'Watermelon juice'],
    ['KHAN LANH', 'Wet wipes'],
    ['Vé người lớn', 'Adult ticket'],
    ['SINH TO BO', 'Avocado smoothie'],
  ],
  de: [
    ['WEIZEN BROETCH', 'Wheat bread roll'],
    ['Weizen 0,5l', 'Wheat beer 0,5l'],
    ['SCHW. EMMENTALER', 'Emmental cheese'],
    ['KLARSPUELER', 'Rinse aid'],
  ],
  it: [
    ['PASTO COMPLETO', 'Meal'],
    ['Pollo alla diavola', 'Spicy grilled chicken'],
    ['CAR.IG.', 'Toilet paper'],
  ],
};

/** By language, English lines and their translations. */
const ENGLISH_LINES = {
  fr: [
    ['Small mixed salad', 'Petite salade mixte'],
    ['Asparagus soup', "Soupe d'asperges"],
    ['Vanilla ice cream', 'Glace à la vanille'],
    ['Fresh mussels', 'Moules fraîches'],
  ],
  es: [
    ['Small mixed salad', 'Ensalada mixta pequeña'],
    ['Half chicken', 'Medio pollo'],
    ['Cold milk', 'Leche fría'],
    ['Fresh mussels', 'Mejillones frescos'],
  ],
  pt: [
    ['Small mixed salad', 'Salada mista pequena'],
    ['Peach juice', 'Sumo de pêssego'],
    ['Smoked trout', 'Truta fumada'],
    ['Fresh mussels', 'Mexilhões frescos'],
  ],
  nl: [
    ['Small mixed salad', 'Kleine gemengde salade'],
    ['Fresh bread', 'Vers brood'],
    ['Pear juice', 'Perensap'],
    ['Fresh mussels', 'Verse mosselen'],
  ],
  pl: [
    ['Grilled salmon with rice', 'Łosoś grillowany z ryżem'],
    ['Homemade lemonade', 'Lemoniada domowa'],
    ['Lamb curry', 'Curry z jagnięciny'],
  ],
  cs: [
    ['Grilled prawns', 'Grilované krevety'],
    ['Tea with lemon', 'Čaj s citronem'],
    ['Chicken salad', 'Kuřecí salát'],
  ],
  hr: [
    ['Grilled prawns', 'Kozice na žaru'],
    ['Smoked trout', 'Dimljena pastrva'],
    ['Ham pizza', 'Pizza sa šunkom'],
  ],
  el: [
    ['Smoked trout', 'Πέστροφα καπνιστή'],
    ['Strawberry ice cream', 'Παγωτό φράουλα'],
    ['Tea with lemon', 'Τσάι με λεμόνι'],
  ],
  tr: [
    ['Grilled prawns', 'Izgara karides'],
    ['Chicken salad', 'Tavuklu salata'],
    ['Mango juice', 'Mangolu meyve suyu'],
  ],
  sv: [
    ['Grilled prawns', 'Grillade räkor'],
    ['Fresh bread', 'Färskt bröd'],
    ['Strawberry ice cream', 'Jordgubbsglass'],
  ],
  da: [
    ['Grilled prawns', 'Grillede rejer'],
    ['Salmon salad', 'Laksesalat'],
    ['Tuna sandwich', 'Sandwich med tun'],
  ],
  fi: [
    ['Grilled prawns', 'Grillatut katkaravut'],
    ['Organic milk', 'Luomumaito'],
    ['Mushroom risotto', 'Sienirisotto'],
  ],
  hu: [
    ['Coffee without sugar', 'Kávé cukor nélkül'],
    ['Tuna sandwich', 'Tonhalas szendvics'],
    ['Mango juice', 'Mangólé'],
  ],
  id: [
    ['Iced latte', 'Es latte'],
    ['Spicy chicken wings', 'Sayap ayam pedas'],
    ['Mango juice', 'Jus mangga'],
  ],
  ja: [
    ['Mushroom risotto', 'きのこのリゾット'],
    ['Stir-fried beef', '牛肉炒め'],
    ['Burger without onion', 'バーガー 玉ねぎなし'],
  ],
  zh: [
    ['Grilled salmon with rice', '烤三文鱼配米饭'],
    ['Strawberry ice cream', '草莓冰淇淋'],
  ],
  ko: [
    ['Stir-fried beef', '소고기 볶음'],
    ['Mango juice', '망고 주스'],
  ],
  th: [
    ['Chicken salad', 'สลัดไก่'],
    ['Mango juice', 'น้ำมะม่วง'],
  ],
  vi: [
    ['Grilled salmon with rice', 'Cá hồi nướng với cơm'],
    ['Bottle of red wine', 'Chai rượu vang đỏ'],
  ],
};

describe('coverage', () => {
  test('the master list has at least 2,000 concepts', () => {
    expect(MASTER_IDS.length).toBeGreaterThanOrEqual(2000);
  });

  test.each(COMPLETE_LANGUAGES)('%s has words for every concept', language => {
    expect(MASTER_IDS.filter(id => !GLOSSARIES[language].entries[id])).toEqual([]);
  });

  test.each(TRANSLATION_LANGUAGES)('%s has at least 800 concepts', language => {
    expect(Object.keys(GLOSSARIES[language].entries).length).toBeGreaterThanOrEqual(800);
  });

  test("every brand's product is a concept", () => {
    expect(MASTER_IDS).toEqual(expect.arrayContaining(Object.keys(brands.byProduct)));
  });
});

describe.each(Object.entries(RECEIPT_LINES))('from %s', (sourceLanguage, cases) => {
  test.each(cases)('translates "%s" as "%s"', (line, expected) => {
    expect(translateLines([line], { sourceLanguage, targetLanguage: 'en' })).toEqual([expected]);
  });
});

describe.each(Object.entries(ENGLISH_LINES))('into %s', (targetLanguage, cases) => {
  test.each(cases)('translates "%s" as "%s"', (line, expected) => {
    expect(translateLines([line], { sourceLanguage: 'en', targetLanguage })).toEqual([expected]);
  });
});
