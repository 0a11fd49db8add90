import { translateLine } from '../../../../test/support/translateLine';

test.each([
  ['reads a Colombian perro as a hot dog', 'es', 'Perro sencillo', 'Hot dog'],
  ['reads counted presas as pieces', 'es', 'Balde 8 presas', 'Bucket 8 pieces'],
  ['reads a torta with meat as a sandwich', 'es', 'Torta de chuleta', 'Mexican sandwich'],
  ['reads taquitos with a filling as tacos', 'es', 'Taquitos de pollo', 'Chicken tacos'],
  ['reads a misspelt cordon bleu', 'es', 'Cordon blue', 'Cordon bleu'],
  ['reads aguja as a cut after a chop', 'es', 'Chuletas de aguja', 'Pork neck'],
  ['reads a la andaluza as an origin', 'es', 'Callos a la andaluza', 'Andalusian tripe'],
  ['reads a la milanesa as breaded', 'es', 'Sesos a la milanesa', 'Breaded brains'],
  ['reads a brick with a filling as pastry', 'es', 'Brick de gambas', 'Fried filo parcel'],
  ['reads betún with a flavour as icing', 'es', 'Betún de chocolate', 'Chocolate icing'],
  ['keeps the name of a beer', 'es', 'Club Colombia Dorada', 'Club Colombia Dorada beer'],
  ['keeps the name of a wine', 'es', 'Gato Negro', 'Gato Negro wine'],
  ['reads MAQ. as a machine after a detergent', 'es', 'DET. MAQ. POLVO', 'Powder detergent'],
  ['reads a vitamina of fruit as a smoothie', 'pt', 'Vitamina de banana', 'Banana smoothie'],
  ['reads a vitamina with a letter as a vitamin', 'pt', 'Vitamina C', 'Vitamins'],
  ['reads molho de pimenta alone as hot sauce', 'pt', 'Molho de pimenta', 'Hot sauce'],
  ['keeps the pepper sauce of a steak', 'pt', 'Bife com molho de pimenta', 'Steak with pepper sauce'],
  ['reads dourada after a food as browned', 'pt', 'Cebola dourada', 'Pan-fried onion'],
  ['reads dourada after a connector as the fish', 'pt', 'Filete de dourada', 'Sea bream fillet'],
  ['reads a natural with a filling as a sandwich', 'pt', 'Natural de frango', 'Chicken sandwich'],
  ['reads an X with a filling as a burger', 'pt', 'X-Costela', 'Cheeseburger'],
  ['reads a grilled anchova as a bluefish', 'pt', 'Anchova grelhada', 'Grilled bluefish'],
  ['reads a charuto of cabbage as a dish', 'pt', 'Charuto de repolho', 'Stuffed cabbage rolls'],
  ['reads the coxinha of a wing as a cut', 'pt', 'Coxinha da asa', 'Drumsticks'],
  ['reads empanadas after a food as breaded', 'pt', 'Lulas empanadas', 'Breaded squid'],
  ['keeps the name of a wine', 'pt', 'Ovelha Negra', 'Ovelha Negra wine'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
