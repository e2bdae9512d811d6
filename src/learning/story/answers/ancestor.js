import { BASES } from '../../../content/story/family.js';
import { ancestorOf, forebear, partnerOf } from '../kin.js';
import { inClauses, is, joined, listed, t } from '../phrases.js';
import { at, isCountry, isInHungary, whereItIs } from '../places.js';
import { on, spelt } from '../words.js';
import { answer, instead, sharing } from './answer.js';
import { howRelated, lineDown, thenAndNow, todaysName } from './descent.js';
import { weMarried } from './partner.js';
import * as person from './person.js';

const { again, emigration, of } = person;

const byMarriage = ({ ancestor }) => is(ancestor.basis, 'spouse');
const byDescent = (facts) => !byMarriage(facts);

/** It has no tense, so it suits the living and the dead. */
function whoItIs({ line }) {
  const who = line && forebear(line, { withSide: true }).my;
  return t`a magyar felmenőm ${who} | my Hungarian ancestor is ${who}`;
}

function language({ my, line, life, spokeHungarian }) {
  if (spokeHungarian === undefined) return null;
  const [yes, no] =
    line && !is(life, 'dead')
      ? [t`beszél | speaks`, t`nem beszél | does not speak`]
      : [t`beszélt | spoke`, t`nem beszélt | did not speak`];
  const verb = spokeHungarian ? yes : no;
  return t`${my} ${verb} magyarul | ${my} ${verb} Hungarian`;
}

function acquaintance({ my, myObject, known }) {
  if (known === undefined) return null;
  return known
    ? t`személyesen is ismertem ${myObject} | I knew ${my} in person`
    : t`sajnos nem ismertem ${myObject} | sadly I did not know ${my}`;
}

const CERTIFICATE = ' anyakönyvi kivonata';

/** Certificates come last and share their noun: születési és házassági anyakönyvi kivonata. */
function papers(documents = []) {
  const certificates = documents.filter(({ hu }) => hu.endsWith(CERTIFICATE));
  const shortened = certificates.map(({ hu, en }, at) => ({
    hu: at < certificates.length - 1 ? hu.replace(CERTIFICATE, '') : hu,
    en,
  }));
  const others = listed(documents.filter((each) => !certificates.includes(each)));
  return joined([others, listed(shortened)], t`, valamint  | , as well as `);
}

const spouseIsHungarian = (spouse) => of(spouse.my, t`magyar állampolgár | is a Hungarian citizen`);

const descending = (test) => (facts) => byDescent(facts) && test(ancestorOf(facts));
const hasLeft = { when: descending(({ emigrated }) => emigrated !== false) };

export const ANCESTOR = [
  answer('basis', 'Your ground for applying', (facts) => {
    const { basis, line } = facts.ancestor;
    const ground = basis ?? (line && BASES[0]);
    return [
      t`${ground} kérem az állampolgárságot | I am applying for citizenship through ${ground}`,
      byMarriage(facts) ? spouseIsHungarian(partnerOf(facts)) : whoItIs(ancestorOf(facts)),
    ];
  }),
  answer(
    'ancestorWho',
    'Who was Hungarian',
    (facts) => {
      const them = ancestorOf(facts);
      return [whoItIs(them), person.born(again(them), on(them.born), at(them.birthplace))];
    },
    { when: byDescent },
  ),
  answer(
    'ancestorTownNow',
    'Where that place is today',
    (facts) => [thenAndNow(ancestorOf(facts)), todaysName(ancestorOf(facts))],
    {
      when: descending(
        ({ birthplace: site }) => !site || !(isInHungary(site) || isCountry(site.place)),
      ),
    },
  ),
  ...sharing({ about: ancestorOf, when: byDescent }, [
    answer('ancestorName', 'name', (_, them) => [
      person.isCalled(them.my, them),
      t`a vezetéknevét így írják: ${spelt(them.familyName)} | the family name is written: ${spelt(them.familyName)}`,
    ]),
    answer('ancestorBorn', 'date of birth', person.whenBorn),
    answer('ancestorBirthplace', 'birthplace', (_, them) => [
      person.born(them.my, at(them.birthplace)),
      thenAndNow(them),
    ]),
    answer(
      'ancestorLine',
      'the line down to you',
      (facts, them) => (them.line ? [howRelated(them), ...lineDown(facts, them).map(instead)] : []),
      { when: descending(({ line }) => line?.length !== 1) },
    ),
    answer('ancestorJob', 'work', (_, them) =>
      is(them.life, 'alive') && them.line.length === 1
        ? person.occupation(them)
        : [person.workedAs(them.my, them), emigration(again(them), them)],
    ),
    ...sharing(hasLeft, [
      answer('ancestorLeft', 'emigration', (_, them) => [
        emigration(them.my, them),
        of(again(them), them.why),
      ]),
      answer('ancestorWhyLeft', 'the reason to leave', (_, them) => [
        of(them.my, them.why),
        emigration(again(them), them),
      ]),
    ]),
    answer('ancestorDied', 'death', (_, them) => person.whenDied(them), {
      when: descending(({ life, line }) => !line || is(life, 'dead')),
    }),
    answer(
      'ancestorKnew',
      'whether you met',
      (_, them) => [acquaintance(them), person.died(again(them), on(them.died))],
      {
        when: descending(({ life, line }) => !line || (is(life, 'dead') && line.length > 1)),
      },
    ),
    answer('ancestorLanguage', 'Hungarian', (_, them) => [
      language(them),
      person.born(again(them), at(them.birthplace)),
    ]),
  ]),
  answer(
    'ancestorDocuments',
    'The papers that prove it',
    (facts) => {
      const them = ancestorOf(facts);
      const held = papers(them.documents);
      return [
        t`megvan ${them.my} ${held} | I have ${them.my}'s ${held}`,
        person.born(again(them), on(them.born), at(them.birthplace)),
      ];
    },
    { when: byDescent },
  ),
  ...sharing({ about: partnerOf, when: byMarriage }, [
    answer('spouseCitizenship', 'Hungarian citizenship', ({ ancestor }, spouse) => [
      of(spouse.my, ancestor.spouseCitizen),
      person.born(again(spouse), at(spouse.birthplace)),
      weMarried(spouse),
    ]),
    answer('spouseFamily', 'family', ({ ancestor: { spouseFamily } }, { my }) => [
      person.lives(t`${my} családja | ${my}'s family`, spouseFamily),
      whereItIs(spouseFamily),
    ]),
  ]),
  answer('traditions', 'Traditions at home', ({ ancestor: { traditions = [] } }) => [
    traditions[0],
    t`ezenkívül ${inClauses(traditions.slice(1))} | besides, ${inClauses(traditions.slice(1))}`,
  ]),
];
