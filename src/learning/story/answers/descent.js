import { descentOf, forebear } from '../kin.js';
import { fact, t } from '../phrases.js';
import { inCountry, isCountry, isInHungary, placeName, whereItIs } from '../places.js';
import { on, personalName } from '../words.js';

const AS_CHILD = { father: t`fia | son`, mother: t`lánya | daughter` };
const MY_ROLE = { man: 'father', woman: 'mother' };

/** Only the learner knows what country a town was in at the time. */
export function thenAndNow({ birthplace: site, wasInHungary }) {
  if (!site || isCountry(site.place)) return null;
  const [name, now] = [placeName(site.place), inCountry(site)];
  if (!wasInHungary || isInHungary(site)) return whereItIs(site);
  const then = t`${name} akkor Magyarországhoz tartozott | ${name} belonged to Hungary then`;
  return t`${then}, ma ${now} van | ${then}, and today it is ${now}` ?? then;
}

export function todaysName({ birthplace }) {
  const { kingdom, kind, name, english } = birthplace?.place ?? {};
  const isRenamed = kingdom && ['town', 'village'].includes(kind) && english !== name;
  const now = isRenamed && fact('name', english);
  return t`a mai hivatalos neve ${now} | its official name today is ${now}`;
}

/** A dédanyám fia a nagyapám. A nagyapám lánya az édesanyám. Én az ő fia vagyok. */
export function lineDown(facts, ancestor) {
  const below = descentOf(facts, ancestor.line);
  const links = below.map((child, position) => {
    const [above, role] = [below[position - 1] ?? ancestor, AS_CHILD[child.role]];
    const link = t`${above.my} ${role} ${child.my} | ${above.my}'s ${role} is ${child.my}`;
    const named = t`${link}, ${personalName(child)} | ${link}, ${personalName(child)}` ?? link;
    const year = child.born && on({ year: child.born.year });
    return t`${named}, aki ${year} született | ${named}, who was born ${year}` ?? named;
  });
  const role = AS_CHILD[MY_ROLE[facts.me.sex?.value]] ?? t`gyermeke | child`;
  const whose = ancestor.line[0] === 'father' ? 'his' : 'her';
  return [...links, t`én az ő ${role} vagyok | I am ${whose} ${role}`];
}

export function howRelated({ line, my }) {
  const child = forebear(line.slice(0, -1), { withSide: true }).my;
  const role = line.at(-1) === 'father' ? t`apja | father` : t`anyja | mother`;
  return t`${my} ${child} ${role} | ${my} is ${child}'s ${role}`;
}
