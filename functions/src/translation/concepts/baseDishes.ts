import { ANIMALS, getEnglishName, hasCategory, isMeat } from './categories';

/** For a kind of dish, the concepts whose display forms also name their usual main ingredient. */
// prettier-ignore
const VARIETIES_BY_BASE_DISH: Record<string, string[]> = {
  breast: ['duck_breast', 'chicken_breast'],
  carpaccio: ['sv_gravlax'],
  casserole: ['fr_cassoulet', 'el_moussaka', 'el_giouvetsi'],
  chop: ['de_kassler', 'pork_chop', 'lamb_chops'],
  cordon_bleu: ['es_cachopo', 'es_flamenquin', 'es_san_jacobo', 'hr_zagrebacki_odrezak'],
  croquettes: ['br_coxinha', 'br_quibe', 'nl_bitterballen'],
  curry: ['in_rogan_josh', 'id_rendang'],
  dumplings: ['fr_quenelle', 'zh_siu_mai', 'id_siomay'],
  escalope: ['it_saltimbocca'],
  fillet: ['pork_fillet', 'beef_fillet', 'fish_fillet'],
  flatbread: ['zh_roujiamo', 'br_esfiha'],
  fritters: ['ja_karaage', 'it_fritto_misto'],
  gratin: [
    'it_parmigiana', 'fr_hachis_parmentier', 'fr_brandade', 'fr_tartiflette', 'br_escondidinho',
  ],
  loin: ['pork_loin'],
  leg: ['leg_of_lamb', 'chicken_leg'],
  neck: ['pork_neck'],
  noodles: ['es_fideua', 'vi_hu_tieu', 'vi_bun_bo_nam_bo'],
  pressed_juice: ['fresh_orange_juice'],
  puree: ['mashed_potato'],
  ragout: ['meat_sauce', 'be_vol_au_vent'],
  roast: ['it_porchetta', 'roast_pork', 'roast_beef'],
  sandwich: ['pt_prego', 'pt_bifana'],
  sausage: ['fr_merguez', 'pt_alheira', 'it_cotechino', 'tr_sucuk'],
  schnitzel: [
    'at_wiener_schnitzel', 'it_cotoletta_alla_milanese', 'pl_kotlet_schabowy', 'ja_tonkatsu',
    'pork_schnitzel', 'br_parmegiana',
  ],
  shank: ['it_stinco', 'it_ossobuco', 'pork_knuckle', 'de_eisbein', 'lamb_shank'],
  skewer: ['it_arrosticini', 'es_anticuchos', 'ja_yakitori'],
  skillet: ['es_lomo_saltado', 'pt_pica_pau', 'pt_rojoes', 'es_raxo', 'at_groestl'],
  soup: ['es_gazpacho', 'es_salmorejo', 'pl_rosol', 'pl_flaki', 'pl_chlodnik', 'us_clam_chowder'],
  steak: [
    'fr_steak_hache', 'beef_steak', 'es_secreto_iberico', 'es_presa_iberica', 'es_pluma_iberica',
    'br_picanha',
  ],
  stew: [
    'fr_boeuf_bourguignon', 'fr_blanquette_de_veau', 'fr_pot_au_feu', 'be_carbonnade',
    'be_waterzooi', 'es_fabada', 'pt_cataplana', 'pt_caldeirada', 'pt_chanfana', 'br_feijoada',
    'br_moqueca', 'br_bobo_de_camarao', 'nl_hachee', 'hr_brudet', 'hr_pasticada',
  ],
  tart: ['fr_tarte_tatin', 'fr_clafoutis'],
  tartare: ['beef_tartare'],
  wrap: ['tr_tantuni'],
};

const BASE_DISHES = new Map(
  Object.entries(VARIETIES_BY_BASE_DISH).flatMap(([baseId, varietyIds]) =>
    varietyIds.map(varietyId => [varietyId, baseId] as const),
  ),
);

/** What a sweet's name means when it is made of meat or fish: "pudin de pescado". */
const SAVOURY_DISHES = new Map([
  ['cake', 'pie'],
  ['layer_cake', 'pie'],
  ['pudding', 'terrine'],
  ['chocolates', 'nibbles'],
  ['it_cannolo', 'rolls'],
]);

/** What a meat dish's name means when it is made of a vegetable: "polpette di melanzane". */
const MEATLESS_DISHES = new Map([
  ['meatballs', 'balls'],
  ['meat_patty', 'fritters'],
]);

/** Returns what `dishId` is when made of `modifierId`: "stinco di agnello" is no pork shank. */
export function getBaseDish(dishId: string, modifierId: string): string {
  // A cut stays one of its animal whatever it is stuffed with.
  const isMainIngredient =
    hasCategory(dishId, 'cut') && BASE_DISHES.has(dishId)
      ? ANIMALS.has(modifierId)
      : hasCategory(modifierId, 'meat', 'cut', 'vegetable', 'fruit');
  if (!isMainIngredient) {
    return dishId;
  }
  const baseId =
    BASE_DISHES.get(dishId) ?? (isMeat(modifierId) ? SAVOURY_DISHES : MEATLESS_DISHES).get(dishId);
  return baseId && !getEnglishName(dishId).includes(getEnglishName(modifierId)) ? baseId : dishId;
}
