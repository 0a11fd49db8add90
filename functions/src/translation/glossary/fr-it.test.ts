import { translateLine } from '../../../../test/support/translateLine';

// prettier-ignore
test.each([
  ['keeps the apple out of a savoury chausson', 'fr', 'Chausson à la viande', 'Turnover with meat'],
  ['reads sweet choux as pastry', 'fr', 'Choux au chocolat', 'Chocolate cream puff'],
  ['reads fromage blanc as one product', 'fr', 'Pancakes au fromage blanc', 'Curd cheese pancakes'],
  ['keeps the coffee out of Café de Paris', 'fr', 'Entrecôte Café de Paris', 'Rib-eye steak with herb butter'],
  ['reads no litre in a quart of chicken', 'fr', 'Quart de poulet', 'Chicken'],
  ['reads pêche as the catch', 'fr', 'Pêche du moment', 'Catch of the day'],
  ['reads Salers after a cut as beef', 'fr', 'Entrecôte de Salers', 'Beef rib-eye steak'],
  ['reads crème molle as ice cream', 'fr', 'Crème molle', 'Soft-serve ice cream'],
  ['reads a blanquette brut as wine', 'fr', 'Blanquette brut', 'Sparkling wine'],
  ['reads rapé without its accent as grated', 'fr', 'Pecorino rapé', 'Grated pecorino cheese'],
  ['reads chèvre chaud as cheese', 'fr', 'Salade de chèvre chaud', 'Warm goat cheese salad'],
  ['reads a vegetable crème on pasta without soup', 'fr', 'Tagliatelles à la crème de poireaux', 'Tagliatelle pasta with leek cream'],
  ['reads a filled panino as a sandwich', 'it', 'Panino al formaggio', 'Sandwich with cheese'],
  ['reads in crosta as a way of cooking', 'it', 'Filetto in crosta', 'Crusted fillet'],
  ['reads a vegetable crema on risotto without soup', 'it', 'Risotto con crema di zucca', 'Risotto with pumpkin cream'],
  ['reads tartufo bianco alone as the dessert', 'it', 'Tartufo bianco', 'Ice cream truffle'],
  ['reads muscolo di manzo as a cut', 'it', 'Muscolo di manzo', 'Stewing beef'],
  ['reads lupini on pasta as clams', 'it', 'Spaghetti ai lupini', 'Clam spaghetti'],
  ['reads no perfume in al profumo di', 'it', 'Filetto al profumo di arancia', 'Fillet with orange'],
  ['keeps the coffee out of lattuga cappuccina', 'it', 'Lattuga cappuccina', 'Lettuce'],
  ['reads spatola in a dish as a fish', 'it', 'Spatola in agrodolce', 'Scabbardfish'],
  ['reads strascinati after a vegetable as sautéed', 'it', 'Broccoli strascinati', 'Sautéed broccoli'],
  ['keeps the pizza out of alla pizzaiola', 'it', 'Fettine alla pizzaiola', 'Escalope with tomato sauce'],
  ['reads cannella in stecche as the spice', 'it', 'Cannella in stecche', 'Cinnamon'],
])('%s', (_, sourceLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage)).toBe(expected);
});
