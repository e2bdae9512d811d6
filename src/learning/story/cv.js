// The CV is written language: it says hunyt el and gyermekem, and drops the article before a relative.

import { dateInEnglish } from '../../grammar/numbers/dates.js';
import { dateInDigits } from '../../grammar/numbers/index.js';
import { learningSince, myVisits } from './answers/leisure.js';
import { iStudiedThere, isWorking, iWorked, myWork, ownBoss } from './answers/work.js';
import { motherTongue, myCitizenship, otherLanguages } from './answers/you.js';
import { checkStory } from './check.js';
import { marriage, offspring, origins, roots } from './cvFamily.js';
import { exampleFacts } from './example.js';
import * as say from './phrases.js';
import { at, isCountry, isInHungary, placeName } from './places.js';
import { asJob, fullName, on, since, wasRenamed } from './words.js';

const { both, event, inClauses, is, listed, passage, sentence, t, withCommas } = say;

function myself({ me, home }) {
  const birth = event(t`születtem | was born`, on(me.born), at(me.birthplace));
  const name = fullName(me);
  const former = me.birthName && wasRenamed(me) && fullName({ ...me, familyName: me.birthName });
  const when = since(home.since) ?? t`jelenleg | at present`;
  return [
    t`alulírott ${name} ${birth} | I, the undersigned ${name}, ${birth}` ??
      t`${birth} | I ${birth}` ??
      t`a nevem ${name} | my name is ${name}`,
    t`születési nevem ${former} | my birth name is ${former}`,
    both(
      myCitizenship(me),
      t`anyanyelvem ${motherTongue(me)} | my mother tongue is ${motherTongue(me)}`,
    ),
    t`${when} ${at(home.place)} élek | I ${home.since ? 'have lived' : 'live'} ${at(home.place)} ${when}`,
  ];
}

function studies({ level, subject, place, finished }) {
  if (!level && !finished) return [iStudiedThere({ subject, place })];
  const lead = level ? `${level.adjective} ` : '';
  const clause = event(t`fejeztem be | I finished my studies`, on(finished), at(place));
  const ending = t`${lead}tanulmányaimat ${clause} | ${clause}`;
  const where =
    place && t`${ending}, ahol ${subject} tanultam | ${ending}, where I studied ${subject}`;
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
  const start = work.workplace && since(work.since);
  const verb = t`dolgozom | I ${start ? 'have worked' : 'work'}`;
  const clause = event(verb, asJob(work.job), work.workplace);
  const when = start ?? t`jelenleg | at present`;
  return [t`${when} ${clause} | ${clause} ${when}` ?? myWork(work), clause && ownBoss(work)];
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
