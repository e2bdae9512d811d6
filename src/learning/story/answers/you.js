import { elapsed } from '../dates.js';
import { inClauses, ofPicked, t } from '../phrases.js';
import { at, isCountry, whereItIs } from '../places.js';
import * as say from '../words.js';
import { answer, instead } from './answer.js';
import { childCount } from './children.js';
import { myWork } from './work.js';

const { age, citizen, count, digits, fullName, named, on, plural, since, spelt } = say;

const iWasBorn = (detail) => t`${detail} születtem | I was born ${detail}`;

const myAge = ({ me, today }) => t`${age(me.born, today)} vagyok | I am ${age(me.born, today)}`;

const myName = (me) => t`a nevem ${fullName(me)} | my name is ${fullName(me)}`;

export const myCitizenship = ({ citizenships }) =>
  t`${citizen(citizenships)} vagyok | I am ${citizen(citizenships)}`;

export const motherTongue = ({ language }) =>
  language && { hu: say.withArticle(language.hu), en: language.en };

export function otherLanguages({ me, hungarian: { languages } }) {
  const others = say.inLanguages(languages?.filter((each) => each.hu && each !== me.language));
  return t`${others} is beszélek | I also speak ${others}`;
}

const birthday = (born) => born?.month && on({ month: born.month, day: born.day });

function nextBirthday({ me: { born }, today }) {
  const years = elapsed(born, today);
  if (years === null || (born.month === 2 && born.day === 29)) return null;
  if (born.month === today.month && born.day === today.day) {
    return t`éppen ma van a születésnapom | today is my birthday`;
  }
  const [day, next] = [birthday(born), digits(years + 1)];
  return t`${day} leszek ${next} éves | I will be ${next} ${day}`;
}

function birthName(me) {
  const name = me.birthName && fullName({ ...me, familyName: me.birthName });
  if (!say.wasRenamed(me)) {
    return [
      t`a születési nevem is ${name} | my birth name is also ${name}`,
      t`nem változott a nevem | my name has not changed`,
    ];
  }
  const now = me.familyName && fullName(me);
  return [
    t`a születési nevem ${name} | my birth name is ${name}`,
    t`a mostani nevem ${now} | my name now is ${now}`,
  ];
}

/** One lives in a country with él, and in a town with lakik. */
const iLive = (site) =>
  site && t`${at(site)} ${isCountry(site.place) ? 'élek' : 'lakom'} | I live ${at(site)}`;

const livingSince = (home, where) =>
  t`${since(home.since)} élek ${where} | I have lived ${where} ${since(home.since)}`;

const myDwelling = ({ dwelling }) => t`${dwelling} lakom | I live ${dwelling}`;

/** The slash of 12/B and 2/3 is said as per, and makes no fraction. */
const asSaid = (address) => named(address?.replace(/(\d) ?\/ ?(?=\w)/g, '$1 per '));

const myHousehold = ({ household }) =>
  ofPicked(household, (people) => t`${people} élek együtt | I live with ${people}`);

export const YOU = [
  answer('name', 'Your name', ({ me }) => [
    myName(me),
    t`a vezetéknevem ${named(me.familyName)}, a keresztnevem ${named(me.givenNames)} | my family name is ${named(me.familyName)}, and my given name is ${named(me.givenNames)}`,
  ]),
  answer('spellName', 'Spelling your name', ({ me }) => [
    t`betűzöm a vezetéknevemet: ${spelt(me.familyName)} | I will spell my family name: ${spelt(me.familyName)}`,
    t`a keresztnevemet így írják: ${spelt(me.givenNames)} | my given name is written: ${spelt(me.givenNames)}`,
  ]),
  answer('birthName', 'Your birth name', ({ me }) => birthName(me)),
  answer('birthDate', 'When you were born', (facts) => [iWasBorn(on(facts.me.born)), myAge(facts)]),
  answer('birthPlace', 'Where you were born', ({ me }) => [
    iWasBorn(at(me.birthplace)),
    whereItIs(me.birthplace),
  ]),
  answer('age', 'Your age', (facts) => [
    myAge(facts) ?? iWasBorn(on(facts.me.born)),
    nextBirthday(facts),
  ]),
  answer('birthday', 'Your birthday', (facts) => [
    t`${birthday(facts.me.born)} van a születésnapom | my birthday is ${birthday(facts.me.born)}`,
    myAge(facts),
  ]),
  answer('citizenship', 'Your citizenship', ({ me }) => [
    myCitizenship(me),
    iWasBorn(at(me.birthplace)),
  ]),
  answer('nativeLanguage', 'Your mother tongue', (facts) => [
    t`az anyanyelvem ${motherTongue(facts.me)} | my mother tongue is ${motherTongue(facts.me)}`,
    otherLanguages(facts),
  ]),
  answer('introduction', 'Introducing yourself', (facts) => [
    t`${fullName(facts.me)} vagyok | I am ${fullName(facts.me)}`,
    myAge(facts),
    iLive(facts.home.place),
    myWork(facts.work),
    facts.partner.status,
    facts.children.list.length > 0 && childCount(facts),
  ]),
];

export const HOME = [
  answer('home', 'Where you live', ({ home }) => [
    iLive(home.place),
    instead(livingSince(home, at(home.place))),
    whereItIs(home.place),
  ]),
  answer('address', 'Your address', ({ home }) => [
    t`a lakcímem ${asSaid(home.address)} | my address is ${named(home.address)}`,
    myDwelling(home),
  ]),
  answer('homeSince', 'How long you have lived there', ({ home }) => [
    livingSince(home, at(home.place) ?? t`a mostani lakóhelyemen | where I do now`),
    t`előtte ${at(home.before)} éltem | before that I lived ${at(home.before)}`,
  ]),
  answer('homeTown', 'What the place is like', ({ home }) => [
    t`${home.setting} lakom | I live ${home.setting}`,
    inClauses(home.likes),
  ]),
  answer('homeLikes', 'What you like about it', ({ home: { likes = [] } }) => [
    t`azért szeretem a lakóhelyemet, mert ${likes[0]} | I like where I live because ${likes[0]}`,
    t`ráadásul ${inClauses(likes.slice(1))} | besides, ${inClauses(likes.slice(1))}`,
  ]),
  answer('dwelling', 'Your house or flat', ({ home }) => [
    myDwelling(home),
    t`${count(home.rooms)} szoba van benne | it has ${count(home.rooms)} ${plural(home.rooms, 'room')}`,
    home.garden && t`kert is tartozik hozzá | it has a garden too`,
  ]),
  answer('household', 'Who you live with', ({ home }) => [
    myHousehold(home),
    home.household?.[0].isSole
      ? myDwelling(home)
      : t`${home.dwelling} lakunk | we live ${home.dwelling}`,
  ]),
];
