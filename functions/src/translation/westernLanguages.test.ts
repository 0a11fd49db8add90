import { translateLines } from './translateLines';

const RECEIPT_LINES = {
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
};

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
};

describe.each(['fr', 'es', 'pt', 'nl'])('the %s glossary', language => {
  test.each(RECEIPT_LINES[language])('reads "%s" as "%s"', (line, expected) => {
    const options = { sourceLanguage: language, targetLanguage: 'en' };
    expect(translateLines([line], options)).toEqual([expected]);
  });

  test.each(ENGLISH_LINES[language])('writes "%s" as "%s"', (line, expected) => {
    const options = { sourceLanguage: 'en', targetLanguage: language };
    expect(translateLines([line], options)).toEqual([expected]);
  });
});
