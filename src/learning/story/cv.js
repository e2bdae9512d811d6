// The CV is written language: it says hunyt el and gyermekem, and drops the article before a relative.

import { JOBS } from '../../content/story/jobs.js';
import { dateInEnglish } from '../../grammar/numbers/dates.js';
import { dateInDigits } from '../../grammar/numbers/index.js';
import { thenAndNow } from './answers/descent.js';
import { childCount, eachWith } from './answers/children.js';
import { learningSince, myVisits } from './answers/leisure.js';
import { siblingCount } from './answers/parents.js';
import { again, born, emigration, of } from './answers/person.js';
import { isWorking, iWorked, myWork } from './answers/work.js';
import { motherTongue, myCitizenship, otherLanguages } from './answers/you.js';
import { checkStory } from './check.js';
import { exampleFacts } from './example.js';
import { ancestorOf, childrenOf, forebear, parentsOf, partnerOf } from './kin.js';
import * as say from './phrases.js';
import { at, isCountry, isInHungary, placeName } from './places.js';
import { asJob, fullName, job, named, on, personalName, since } from './words.js';

const { event, inClauses, is, listed, passage, sentence, t, withCommas } = say;

const inYear = (date) => date && on({ year: date.year });

const passedAway = ({ died }) => event(t`hunyt el | died`, inYear(died));

function myself({ me, home }) {
  const birth = event(t`születtem | was born`, on(me.born), at(me.birthplace));
  const name = fullName(me);
  const wasRenamed = me.birthName && me.birthName !== me.familyName;
  const former = wasRenamed && fullName({ ...me, familyName: me.birthName });
  const when = since(home.since) ?? t`jelenleg | at present`;
  return [
    t`alulírott ${name} ${birth} | I, the undersigned ${name}, ${birth}` ??
      t`${birth} | I ${birth}` ??
      t`a nevem ${name} | my name is ${name}`,
    t`születési nevem ${former} | my birth name is ${former}`,
    withCommas([
      myCitizenship(me),
      t`anyanyelvem ${motherTongue(me)} | my mother tongue is ${motherTongue(me)}`,
    ]),
    t`${when} ${at(home.place)} élek | I live ${at(home.place)} ${when}`,
  ];
}

/** What follows the subject: mérnök, ma már nyugdíjas, 2010-ben hunyt el. */
function lot(relative) {
  const trade = job(relative.job);
  const was = t`${trade} volt | was ${trade}`;
  if (is(relative.life, 'dead')) {
    return withCommas([was, passedAway(relative) ?? t`már nem él | has died`]);
  }
  if (relative.retired) return withCommas([was, t`ma már nyugdíjas | is now retired`]);
  const as = JOBS.includes(relative.job) && asJob(relative.job);
  return t`${as} dolgozik | works ${as}` ?? t`jelenleg ${trade} | is ${trade}`;
}

function parent(each) {
  const name = fullName(each);
  const isMaidenName = each.key === 'mother' && each.familyName;
  const called =
    each.givenNames && (isMaidenName ? t`születési nevén ${name} | born ${name}` : name);
  const who = t`${each.bare}, ${called}, | ${each.bare}, ${called},` ?? each.bare;
  const first =
    born(who, inYear(each.born), at(each.birthplace)) ??
    t`${each.bare} ${isMaidenName ? 'születési ' : ''}neve ${name} | ${each.bare} is named ${name}`;
  return [first, of(first ? again(each) : each.bare, lot(each))];
}

const origins = (facts) => [...parentsOf(facts).flatMap(parent), siblingCount(facts.siblings)];

function studies({ level, subject, place, finished }) {
  const lead = level ? `${level.adjective} ` : '';
  const clause = event(t`fejeztem be | I finished my studies`, on(finished), at(place));
  const ending = t`${lead}tanulmányaimat ${clause} | ${clause}`;
  const where =
    place && t`${ending}, ahol ${subject} tanultam | ${ending}, where I read ${subject}`;
  return where ? [where] : [ending ?? level, t`${subject} tanultam | I studied ${subject}`];
}

function career(work) {
  if (is(work.status, 'student')) {
    const clause = event(t`tanulok | I study`, work.subject, at(work.place));
    return [t`jelenleg ${clause} | at present ${clause}` ?? work.status];
  }
  if (!isWorking(work)) {
    const retiring = event(t`vonultam nyugdíjba | I retired`, on(work.retired));
    return [iWorked(work), retiring ?? work.status];
  }
  const clause = event(t`dolgozom | I work`, asJob(work.job), work.workplace);
  const when = (work.workplace && since(work.since)) ?? t`jelenleg | at present`;
  const isOwnBoss = is(work.status, 'self-employed');
  return [
    t`${when} ${clause} | ${clause} ${when}` ?? myWork(work),
    clause && isOwnBoss && work.status,
  ];
}

function marriage(facts) {
  const them = partnerOf(facts);
  const name = fullName(them);
  const wedding = event(
    t`kötöttem házasságot | I married`,
    on(them.wedding),
    at(them.weddingPlace),
  );
  const who = t`${them.bare}, ${personalName(them)}, | ${them.bare}, ${name},` ?? them.bare;
  const calling = of(who, lot(them) ?? passedAway(them));
  const verb = is(them.status, 'widowed') ? t`${name} volt | was ${name}` : t`${name} | is ${name}`;
  return [
    !(wedding && (is(them.status, 'married') || them.died)) && them.status,
    wedding,
    calling ?? t`${them.bare} neve ${verb} | ${them.bare}'s name ${verb}`,
  ];
}

function offspring(facts) {
  const children = childrenOf(facts);
  const whoIs = (child) => named(child.name) ?? child.bare;
  const births = eachWith(children, whoIs, (child) => inYear(child.born));
  const names = children.every(({ name }) => name) && listed(children.map(whoIs));
  return [
    childCount(facts, 'gyermekem'),
    t`${births} született | born: ${births}` ??
      t`${children.length > 1 ? 'a nevük' : 'a neve'} ${names} | by name: ${names}`,
    ...children.map((child) => of(whoIs(child), passedAway(child))),
  ];
}

function roots(facts) {
  if (is(facts.ancestor.basis, 'spouse')) {
    const status = facts.ancestor.spouseCitizen ?? t`magyar állampolgár | is a Hungarian citizen`;
    return [of(partnerOf(facts).bare, status)];
  }
  const them = ancestorOf(facts);
  if (!them.line) return [];
  const who = withCommas([forebear(them.line, { withSide: true }).my, personalName(them)]);
  const birth = born(t`aki | who`, inYear(them.born), at(them.birthplace));
  const relative = withCommas([who, (them.line.length > 1 || them.wasInHungary) && birth]);
  return [
    t`magyar felmenőm ${relative} | my Hungarian ancestor is ${relative}`,
    them.wasInHungary && thenAndNow(them),
    emigration(them.bare, them),
  ];
}

function ties(facts) {
  const { hungarian, freeTime, visits, home } = facts;
  const [ways, hobbies] = [listed(hungarian.ways), listed(freeTime.hobbies)];
  const hasVisited = visits.times > 0 && !isInHungary(home.place);
  const last = t`${visits.times > 1 ? 'legutóbb ' : ''}${on(visits.last)} | the last time ${on(visits.last)}`;
  return [
    withCommas([learningSince(hungarian), hungarian.since && ways]) ??
      t`${ways} tanulok magyarul | I learn Hungarian ${ways}`,
    otherLanguages(facts),
    t`szabadidőmben szeretek ${hobbies} | in my free time I like ${hobbies}`,
    hasVisited && withCommas([t`eddig ${myVisits(facts)} | so far ${myVisits(facts)}`, last]),
  ];
}

function wishes({ motives: { reasons, plans } }) {
  const why = inClauses(reasons);
  return [
    t`a magyar állampolgárságot azért kérelmezem, mert ${why} | I am applying for Hungarian citizenship because ${why}`,
    plans?.[0],
  ];
}

const paragraphsOf = (facts) =>
  [
    myself(facts),
    origins(facts),
    [...studies(facts.school), ...career(facts.work)],
    [...marriage(facts), ...offspring(facts)],
    roots(facts),
    ties(facts),
    wishes(facts),
  ]
    .map((phrases) => phrases.filter(Boolean).map(sentence))
    .filter((sentences) => sentences.length > 0)
    .map(passage);

/** The lines over the signature: where and when it is written, and by whom. */
function closing({ me, home, today }) {
  const town = home.place && !isCountry(home.place.place) && placeName(home.place.place);
  const date = say.fact('number', dateInDigits(today), dateInEnglish(today));
  return [withCommas([town, date]), fullName(me)]
    .filter(Boolean)
    .map((line) => ({ hu: say.textOf(line), en: line.en }));
}

/** `{ paragraphs, closing, isExample }`. It holds only the learner's facts, or else only the model's. */
export function storyCv(story, today) {
  const { facts: own } = checkStory(story, today);
  const paragraphs = paragraphsOf(own);
  if (paragraphs.length > 0) return { paragraphs, closing: closing(own), isExample: false };
  const model = exampleFacts(own);
  return { paragraphs: paragraphsOf(model), closing: closing(model), isExample: true };
}
