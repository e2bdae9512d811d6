import { numberInWords } from '../../../grammar/numbers/index.js';
import { event, fact, is, listed, ofPicked, t } from '../phrases.js';
import { at, isInHungary, placeName } from '../places.js';
import { count, inLanguages, named, on, since } from '../words.js';
import { answer, sharing } from './answer.js';

const isNative = (me) => is(me.language, 'Hungarian');

export const learningSince = ({ since: year }) =>
  t`${since(year)} tanulok magyarul | I have been learning Hungarian ${since(year)}`;

const howILearn = ({ ways }) => t`${listed(ways)} tanulok | I learn ${listed(ways)}`;

const howOften = ({ often }) => t`${often} gyakorolok | I practise ${often}`;

const whoWith = (hungarian) =>
  ofPicked(
    hungarian.with,
    (who) => t`${who} szoktam magyarul beszélni | I usually speak Hungarian with ${who}`,
  );

function myLanguages({ me, hungarian: { languages } }) {
  if (!languages) return null;
  const all = [...new Set([me.language, ...languages])];
  const spoken = inLanguages(all.filter((each) => each?.hu && !is(each, 'Hungarian')));
  if (!languages[0].isSole) {
    return t`a magyaron kívül ${spoken} beszélek | besides Hungarian I speak ${spoken}`;
  }
  return (
    t`a magyaron kívül csak ${spoken} beszélek | besides Hungarian I speak only ${spoken}` ??
    t`más nyelven nem beszélek | I speak no other language`
  );
}

export const HUNGARIAN = [
  answer('hungarianSince', 'How long you have been learning', ({ me, hungarian }) => [
    learningSince(hungarian) ??
      (isNative(me) && t`magyar az anyanyelvem | Hungarian is my mother tongue`),
    howILearn(hungarian),
  ]),
  ...sharing({ when: ({ me, hungarian }) => !isNative(me) || hungarian.since }, [
    answer('hungarianHow', 'How you learn', ({ hungarian }) => [
      howILearn(hungarian),
      howOften(hungarian),
    ]),
    answer('hungarianOften', 'How often', ({ hungarian }) => [
      howOften(hungarian),
      howILearn(hungarian),
    ]),
    answer('hungarianHard', 'What is hard', ({ hungarian }) => [
      t`nekem ${hungarian.hardest} a legnehezebb | for me the hardest part is ${hungarian.hardest}`,
      howOften(hungarian),
    ]),
  ]),
  answer('hungarianWith', 'Who you speak it with', ({ hungarian }) => [
    whoWith(hungarian),
    learningSince(hungarian),
  ]),
  answer('languages', 'Your languages', (facts) => [
    myLanguages(facts),
    learningSince(facts.hungarian),
  ]),
];

const myHobbies = ({ hobbies }) =>
  t`a szabadidőmben szeretek ${listed(hobbies)} | in my free time I like ${listed(hobbies)}`;

const myWeekend = ({ weekend }) =>
  t`hétvégén általában ${listed(weekend)} | at weekends I usually ${listed(weekend)}`;

const oClock = (hour) => t`${count(hour)} órakor | at ${count(hour)} o'clock`;

function routine({ freeTime, work }) {
  const [up, bed] = [oClock(freeTime.getsUp), oClock(freeTime.goesToBed)];
  const rising = t`általában ${up} kelek | I usually get up ${up}`;
  const resting = t`${bed} szoktam lefeküdni | I go to bed ${bed}`;
  const by = t`${work.transport} megyek dolgozni | I go to work ${work.transport}`;
  return rising ? [rising, by, resting] : [resting];
}

function petName({ pets, petName: name }) {
  return pets?.length === 1 && pets[0].hu?.startsWith('egy ')
    ? t`${named(name)} a neve | its name is ${named(name)}`
    : t`az egyiknek ${named(name)} a neve | one is called ${named(name)}`;
}

export const FREE_TIME = [
  answer('hobbies', 'Your hobbies', ({ freeTime }) => [myHobbies(freeTime), myWeekend(freeTime)]),
  answer('weekend', 'Your weekends', ({ freeTime }) => [myWeekend(freeTime), myHobbies(freeTime)]),
  answer('sport', 'Sport', ({ freeTime }) => [
    ofPicked(freeTime.sports, (sports) => t`rendszeresen ${sports} | I regularly ${sports}`),
    myHobbies(freeTime),
  ]),
  answer('pets', 'Pets', ({ freeTime }) => [
    ofPicked(freeTime.pets, (pets) => t`van ${pets} | I have ${pets}`),
    petName(freeTime),
  ]),
  answer('favouriteFood', 'Your favourite dish', ({ freeTime: { dish, cooksIt } }) => [
    t`a kedvenc magyar ételem ${dish} | my favourite Hungarian dish is ${dish}`,
    cooksIt && t`én is el tudom készíteni | I can make it myself`,
  ]),
  answer('dailyRoutine', 'Your day', routine),
];

const livesAbroad = ({ home }) => !isInHungary(home.place);

export function myVisits({ home, visits: { times } }) {
  if (isInHungary(home.place)) return t`Magyarországon élek | I live in Hungary`;
  if (times === 0) return t`még nem jártam Magyarországon | I have not been to Hungary yet`;
  const en = ['once', 'twice'][times - 1] ?? `${times} times`;
  const often = times && fact('number', numberInWords(times, { kind: 'times' }), en);
  return t`${often} jártam Magyarországon | I have been to Hungary ${often}`;
}

function lastVisit({ times, last }) {
  const clause = event(t`voltam Magyarországon | I was in Hungary`, on(last));
  return times === 1 ? clause : t`legutóbb ${clause} | most recently, ${clause}`;
}

const placesSeen = ({ places = [] }) =>
  t`jártam már ${listed(places.map(at))} | I have been to ${listed(places.map(({ place }) => placeName(place)))}`;

const favourite = ({ favourite: option }) =>
  t`${placeName(option?.place)} tetszett a legjobban | I liked ${placeName(option?.place)} best`;

function relatives({ relatives: any, relativesHome: home }) {
  if (any === false) return [t`nincsenek rokonaim Magyarországon | I have no relatives in Hungary`];
  return [
    (any || home) && t`vannak rokonaim Magyarországon | I have relatives in Hungary`,
    t`${at(home)} élnek | they live ${at(home)}`,
  ];
}

const nextVisit = ({ next }) =>
  ofPicked(
    next && [next],
    (when) => t`${when} szeretnék Magyarországra utazni | I would like to go to Hungary ${when}`,
  );

const hasVisited = (facts) => facts.visits.times !== 0;

export const MOTIVES = [
  answer('visited', 'Your visits', (facts) => [
    myVisits(facts),
    livesAbroad(facts) &&
      t`az első utam ${on(facts.visits.first)} volt | my first trip was ${on(facts.visits.first)}`,
    hasVisited(facts) ? placesSeen(facts.visits) : nextVisit(facts.visits),
  ]),
  answer('lastVisit', 'Your latest visit', ({ visits }) => [lastVisit(visits), favourite(visits)], {
    when: (facts) => hasVisited(facts) && livesAbroad(facts),
  }),
  ...sharing({ when: hasVisited }, [
    answer('placesSeen', 'What you have seen', ({ visits }) => [
      placesSeen(visits),
      favourite(visits),
    ]),
    answer('favouritePlace', 'What you liked best', ({ visits }) => [
      favourite(visits),
      placesSeen(visits),
    ]),
  ]),
  answer('relativesInHungary', 'Relatives in Hungary', ({ visits }) => relatives(visits)),
  answer('whyCitizen', 'Why you apply', ({ motives: { reasons = [] } }) => [
    t`azért szeretnék magyar állampolgár lenni, mert ${reasons[0]} | I would like to be a Hungarian citizen because ${reasons[0]}`,
    ...reasons.slice(1),
  ]),
  answer('plans', 'Your plans', ({ motives }) => motives.plans ?? []),
  ...sharing({ when: livesAbroad }, [
    answer('nextVisit', 'Your next visit', ({ visits }) => [nextVisit(visits), lastVisit(visits)]),
    answer('moving', 'Moving to Hungary', ({ motives }) => [motives.moving, motives.plans?.[0]]),
  ]),
];
