import { translateLine } from '../../../test/support/translateLine';

test.each([
  [
    'keeps a dish after an ingredient from reading as the main noun',
    'es',
    'en',
    'PAVO BOCADILLO',
    'Turkey (sandwich)',
  ],
  ['drops a drink that the next one names', 'ja', 'en', 'ウイスキーハイボール', 'Whisky and soda'],
  [
    'takes a leading dish as the main noun of a flavour',
    'cs',
    'en',
    'KOBLIHA JAHODOVÁ',
    'Strawberry doughnut',
  ],
  [
    'takes a leading abbreviation as the main noun of a flavour',
    'de',
    'fr',
    'Jog. Banane',
    'Yaourt de banane',
  ],
  [
    'takes a trailing dish as the main noun of separate words',
    'de',
    'fr',
    'Kalbs Cordon bleu',
    'Cordon-bleu de veau',
  ],
  [
    'takes a trailing drink as the main noun in any language',
    'es',
    'en',
    'Mango batido',
    'Mango milkshake',
  ],
  [
    'lists several ingredients of one dish',
    'de',
    'fr',
    'HACK LAUCH SUPPE',
    'Soupe (viande hachée, poireau)',
  ],
  ['joins no two flavours into a compound', 'de', 'fr', 'Rosmarin-Zitrone', 'Romarin citron'],
  ['serves a sauce with its seafood', 'fr', 'en', 'MOULES ROQUEFORT', 'Mussels with blue cheese'],
  ['keeps a leading meat as the main noun', 'en', 'es', 'Pork Ginger', 'Cerdo con jengibre'],
  ['writes the seasoning of a meat as a topping', 'de', 'fr', 'Kräuterlachs', 'Saumon avec herbes'],
  ['keeps a seasoning product as the main noun', 'en', 'es', 'Pizza spices', 'Especias de pizza'],
  [
    'makes no container the main noun of a solid food',
    'de',
    'en',
    'LEBERWURST GLAS',
    'Liver sausage glass',
  ],
  ['attaches an adjective that follows "of"', 'es', 'en', 'Aceite de cuerpo', 'Body oil'],
  [
    'drops a connector that is repeated after "and"',
    'fr',
    'en',
    'Gâteau au miel et aux figues',
    'Honey cake and fig',
  ],
  [
    'writes a cream of vegetables with another word than dairy cream',
    'it',
    'es',
    'Crema di carciofi',
    'Crema de alcachofa',
  ],
])('%s', (_, sourceLanguage, targetLanguage, text, expected) => {
  expect(translateLine(text, sourceLanguage, targetLanguage)).toBe(expected);
});
