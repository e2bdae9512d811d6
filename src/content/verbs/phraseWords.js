// The small words that decide whether a prefix that stands apart belongs to a verb.

const words = (list) => new Set(list.trim().split(/\s+/));

/** These stand between a prefix and its infinitive or participle: ki kell tölteni, be van zárva. */
export const AUXILIARIES = words(`
  akar bír fog kell kíván lehet lesz mer nincs óhajt sincs szabad szándékozik szeret szokik szokott
  tetszik tud van`);

/** These do so too, but often have the prefix themselves: meg is próbálta olvasni. */
export const HALF_AUXILIARIES = words('igyekszik kezd készül próbál talál');

/** These serve as auxiliaries, though they are no verbs: el muszáj menni. */
export const PREDICATES = words('érdemes hajlandó képes kénytelen muszáj');

/** As infinitives, these pass a prefix on to the next one: meg fogom tudni csinálni. */
export const PASSING = words('akar bír mer szeret tud');

/** These part a prefix from the verb after it: meg is írom, el sem hiszem. */
export const PARTICLES = words('is ne nem se sem');

/** These may part a verb from a prefix after it that could be a word of its own: nem adta még át. */
export const LIGHT_WORDS = words(`
  azonban azt azért bennünket csak engem én ezeket ezt hát inkább is kérem majd már még minket most
  nekem neked nekünk ő őket őt ön pedig se sem soha téged te tehát titeket ugyanis végül volna`);

/** Each starts a new clause. */
export const CONJUNCTIONS = words(`
  ahogy ahol aki akit amely amelyet amelyik ami amíg amikor amit bár de és ha hanem hiszen hogy
  illetve mert míg mielőtt mint mintha miután mivel s valamint`);

/** Before these a word is a noun, whatever verb it may spell: a vár, egy nő. */
export const ARTICLES = words('a egy');

/** Prefixes that follow nouns as postpositions: az asztal alá, a hídon át. */
export const POSTPOSITIONS = words(`
  alá alul át elé ellen felül fölé fölül keresztül köré körül közben közé mellé mögé túl végig`);

/** Prefixes that are everyday words too, and so join only a listed verb: írtam neki, ott alszik. */
export const EVERYDAY_PREFIXES = words(`
  abba alá alább alája alul bele belé benn egyet együtt elé elébe eléje ellen előre felül fenn fölé
  föléje fölül fönn helyben hozzá ide jól jót keresztül köré köréje körül közben közé közéje külön
  mellé melléje mögé mögéje nagyot neki nyilván oda ott rá rajta reá rosszul tele tovább túl újra
  utána végig végre vele viszont`);

/** Prefix → what else it is: kenyér meg vaj, ki jön?, túl sok. Each then leads into the next word. */
export const LEADING_PREFIXES = { meg: 'conjunction', ki: 'question', túl: 'degree' };
