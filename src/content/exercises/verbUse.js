// Verbs that have forms which nobody would say. A table shows those forms, and no drill asks them.

const words = (text) => new Set(text.trim().split(/\s+/));

/** Said of things, and so only in the third person and never as a command. */
export const OF_THINGS = words(`
  alakul befejeződik csökken ég elfogy előfordul elromlik emelkedik esik fagy fáj folyik forr fő függ
  hangzik illik ízlik javul jelent kerül kezdődik kiderül következik látszik lejár létezik megvan
  múlik működik nyílik olvad ragyog sikerül sül tartalmaz telik törik történik végződik virágzik
`);

/** What one cannot choose to do, and so is not told to. */
export const UNWILLED = words(`
  akar álmodik bán bír csodálkozik elesik elfárad elkésik eltéved elveszít érdekel ért fázik félreért
  fér hall hasonlít hiányzik hibázik hízik igényel imád ismer jut kap kedvel késik különbözik leesik
  lekésik megbetegszik megfázik meghal meghall megijed megkap meglát meglepődik okoz öregszik örököl
  ráér remél rendelkezik sajnál tapasztal tartozik tetszik téved tud tűnik unatkozik utál vágyik
  válik veszít
`);

/** Lasting states, which are said only in the present and the past. */
export const LASTING = words('származik szándékozik');

/** What has already happened to anyone who speaks or is spoken to. */
export const BEHIND_US = words('születik megszületik');

/** What takes two. */
export const TOGETHER = words('összeházasodik');
