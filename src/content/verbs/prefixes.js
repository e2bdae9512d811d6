/** The prefixes that can join any verb. Rarer ones (tönkre-, egyet-) are in prefixed.json alone. */
export const PREFIXES = `
  abba agyon alá alul át be bele benn egybe együtt el ellen elő előre fel felül félbe félre fenn
  föl fölé fölül fönn hátra haza helyre hozzá ide keresztül ketté ki kölcsön körbe körül közbe közé
  közre külön le meg mellé neki oda össze rá szembe szerte szét széjjel tele tova tovább túl újjá
  újra utána végig vissza`
  .trim()
  .split(/\s+/);

/** Made from postpositions and pronouns: elétesz. They join any listed verb, but never a guess. */
export const POSTPOSITION_PREFIXES =
  'alája belé elé elébe eléje föléje köré köréje közéje melléje mögé mögéje reá'.split(' ');

/** These can stand before a verb that has a prefix already: újrabekapcsol. */
export const OUTER_PREFIXES = ['újra', 'vissza', 'tovább'];

/** These give an object to any activity: végigüli az előadást, körbetáncolja a fát. */
export const OBJECT_PREFIXES = 'agyon át keresztül körbe körül tele túl végig'.split(' ');

/** Another spelling → the usual one. */
export const PREFIX_VARIANTS = { fölül: 'felül', föl: 'fel', fönn: 'fenn' };

/** With these, jön means movement, and its command is gyere. */
export const DIRECTIONS = `
  át be el elő előre fel föl hátra haza ide keresztül ki körbe le oda tovább végig vissza`
  .trim()
  .split(/\s+/);
