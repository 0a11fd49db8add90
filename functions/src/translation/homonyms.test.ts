import { translateLine } from '../../../test/support/translateLine';

// prettier-ignore
test.each([
  ['tells a bum bag from a banana', 'fr', 'Sac banane noir', 'Black bum bag'],
  ['tells empty glasses from a drink', 'pl', 'Kieliszki do wina', 'Drinking glasses'],
  ['tells sprouted seeds from bean sprouts', 'pl', 'Kiełki', 'Sprouted seeds'],
  ['keeps the squid of a dish in its ink', 'es', 'Calamares en su tinta', 'Squid in ink sauce'],
  ['reads a rosé after another sauce as a sauce', 'pt', 'Peixe com molho tártaro ou rosé', 'Fish with tartar sauce or cocktail sauce'],
  ['keeps a speciality of another breed', 'de', 'Zwiebelrostbraten vom Angus', 'Angus beef roast beef with onions'],
  ['reads a reduction after a dish as no discount', 'it', 'Filetto riduzione lambrusco', 'Fillet with reduction and Lambrusco sparkling red wine'],
  ['reads a draught soft drink as no beer', 'it', 'Aranciata spina', 'Draught orangeade'],
  ['reads a milkshake after a brand as the product', 'sv', 'Daim milkshake', 'Daim milkshake'],
  ['tells a cut from a place by its tone marks', 'vi', 'Nạm bò', 'Flank steak'],
  ['derives no adjective from a vehicle', 'pl', 'Autobusowa', 'Autobusowa'],
  ['reads no goods beside a meat', 'pt', 'Mergulho de camarão', 'Mergulho of shrimp'],
  ['names the sandwich of a brand', 'tr', 'Mr No Ezine', 'Mr No sandwich with feta cheese'],
  ['reads a unit before a weight as no size', 'nl', 'NASI GR. 500', 'Fried rice GR. 500'],
])('%s', (_, language, text, expected) => {
  expect(translateLine(text, language)).toBe(expected);
});

test('shows a broader concept in a language that lacks a dish', () => {
  expect(translateLine('Frikandel speciaal', 'nl', 'sv')).toBe('Korv');
});
