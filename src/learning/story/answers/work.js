import { event, inClauses, is, listed, ofPicked, t } from '../phrases.js';
import { at } from '../places.js';
import { NOT_WORKING } from '../steps/life.js';
import { asJob, digits, job, named, on, plural, since, withArticle } from '../words.js';
import { answer, instead, sharing } from './answer.js';

export const isWorking = ({ status }) => !is(status, 'student', ...NOT_WORKING);

export const myWork = (work) =>
  (isWorking(work) && t`${job(work.job)} vagyok | I am ${job(work.job)}`) || work.status;

const iStudied = ({ subject }) => t`${subject} tanultam | I studied ${subject}`;

export const iStudiedThere = ({ subject, place }) =>
  event(t`tanultam | I studied`, subject, at(place));

/** A student has finished only one stage of their studies. */
function iFinished({ school: { level, finished }, work }) {
  const studies = is(work.status, 'student')
    ? ((level && t`${withArticle(level.adjective)} tanulmányaimat | ${level.value}`) ??
      t`az előző tanulmányaimat | my earlier studies`)
    : t`a tanulmányaimat | my studies`;
  return event(t`fejeztem be ${studies} | I finished ${studies}`, on(finished));
}

function whereIStudied({ level, place }) {
  return level
    ? t`${at(place)} jártam ${level.goingTo} | I went to ${level.value} ${at(place)}`
    : t`${at(place)} tanultam | I studied ${at(place)}`;
}

const iWork = ({ workplace }) => t`${workplace} dolgozom | I work ${workplace}`;

const iStudy = ({ subject, place }) => event(t`tanulok | I study`, subject, at(place));

const iRetired = ({ retired }) => event(t`mentem nyugdíjba | I retired`, on(retired));

export function iWorked(work) {
  const clause = event(t`dolgoztam | I worked`, asJob(work.job), work.workplace);
  return t`korábban ${clause} | before, ${clause}`;
}

function workingSince({ status, since: year }) {
  return is(status, 'self-employed')
    ? t`${since(year)} vagyok vállalkozó | I have been self-employed ${since(year)}`
    : t`${since(year)} dolgozom a mostani munkahelyemen | I have been at my present workplace ${since(year)}`;
}

/** Önálló vállalkozó vagyok, unless the job has just said so. */
export const ownBoss = ({ status, job: trade }) =>
  is(status, 'self-employed') && !is(trade, 'entrepreneur', 'business owner') && status;

/** The adjectives come first, with the job as their subject: érdekes és változatos. */
function reasonsToLike(likes) {
  const adjectives = likes?.filter(({ hu }) => !hu.includes(' ')) ?? [];
  return inClauses([listed(adjectives), ...(likes ?? []).filter((l) => !adjectives.includes(l))]);
}

function moreOnWork(work) {
  if (is(work.status, 'student')) return [iStudy(work)];
  if (!isWorking(work)) return [iWorked(work)];
  return [work.job && ownBoss(work), iWork(work)];
}

const hasStatus =
  (...statuses) =>
  ({ work }) =>
    is(work.status, ...statuses);

export const WORK = [
  answer('education', 'Your schooling', (facts) => [
    facts.school.level,
    iStudied(facts.school),
    iFinished(facts),
  ]),
  answer('schoolPlace', 'Where you studied', (facts) => [
    whereIStudied(facts.school),
    iFinished(facts),
  ]),
  answer(
    'schoolSubject',
    'What you studied',
    ({ school }) => [
      iStudied(school),
      school.level
        ? whereIStudied(school)
        : school.subject && school.place && instead(iStudiedThere(school)),
    ],
    {
      when: ({ school }) =>
        school.subject || !is(school.level, 'primary school', 'secondary school'),
    },
  ),
  answer('graduated', 'When you finished', (facts) => [
    iFinished(facts),
    whereIStudied(facts.school),
  ]),
  answer('job', 'What you do', ({ work }) => [myWork(work), ...moreOnWork(work)]),
  ...sharing({ when: ({ work }) => isWorking(work) }, [
    answer('workplace', 'Where you work', ({ work }) => {
      const name = t`a munkahelyem neve ${named(work.employer)} | my workplace is called ${named(work.employer)}`;
      return work.workplace ? [iWork(work), name] : [name];
    }),
    answer('workSince', 'How long you have worked there', ({ work }) => [
      workingSince(work),
      work.job && !is(work.job, 'entrepreneur') && myWork(work),
    ]),
    answer('workLikes', 'Whether you like it', ({ work }) => [
      ofPicked(
        work.likes,
        (why) => t`szeretem a munkámat, mert ${why} | I like my job because ${why}`,
        reasonsToLike,
      ),
      workingSince(work),
    ]),
    answer(
      'commute',
      'Getting to work',
      ({ work: { transport, minutes } }) => [
        t`${transport} járok dolgozni | I go to work ${transport}`,
        t`az út körülbelül ${digits(minutes)} perc | the journey takes about ${digits(minutes)} ${plural(minutes, 'minute')}`,
      ],
      { when: ({ work }) => isWorking(work) && !is(work.workplace, 'home') },
    ),
  ]),
  answer(
    'studies',
    'What you study',
    ({ work, school }) => [iStudy(work), t`előtte ${school.level} | before that ${school.level}`],
    { when: hasStatus('student') },
  ),
  answer('retiredSince', 'When you retired', ({ work }) => [iRetired(work), iWorked(work)], {
    when: hasStatus('retired'),
  }),
  answer('pastJob', 'What you did before', ({ work }) => [iWorked(work), iRetired(work)], {
    when: ({ work }) => is(work.status, 'retired') || (is(work.status, ...NOT_WORKING) && work.job),
  }),
];
