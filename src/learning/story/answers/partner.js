import { elapsed } from '../dates.js';
import { partnerOf } from '../kin.js';
import { event, is, t } from '../phrases.js';
import { at, countryOptions } from '../places.js';
import { TOGETHER } from '../steps/family.js';
import { citizen, digits, inLanguages, on, plural, since } from '../words.js';
import { answer, sharing } from './answer.js';
import * as person from './person.js';

const { again, of } = person;

const NEVER_MARRIED = { woman: 'hajadon', man: 'nőtlen' };

const hasStatus =
  (...statuses) =>
  ({ partner }) =>
    is(partner.status, ...statuses);

export const weMarried = ({ wedding, weddingPlace }) =>
  event(t`házasodtunk össze | we married`, on(wedding), at(weddingPlace));

const weMet = ({ metHow, met }) => event(t`ismerkedtünk meg | we met`, metHow, on(met));

function marriedFor({ partner: { wedding }, today }) {
  const [years, months] = [elapsed(wedding, today), elapsed(wedding, today, 1)];
  const lasting = (number, hu, en) =>
    number && t`${digits(number)} ${hu} | for ${digits(number)} ${plural(number, en)}`;
  const span =
    lasting(years, 'éve', 'year') || lasting(months, 'hónapja', 'month') || since(wedding);
  return t`${span} vagyunk házasok | we have been married ${span}`;
}

function moreOnStatus(facts) {
  const partner = partnerOf(facts);
  const term = NEVER_MARRIED[facts.me.sex?.value];
  if (is(partner.status, 'single')) {
    return t`a családi állapotom ${term} | my marital status is never married`;
  }
  if (is(partner.status, 'divorced')) {
    return event(t`váltam el | I divorced`, on(partner.divorced));
  }
  if (is(partner.status, 'widowed')) return person.died(partner.my, on(partner.died));
  return person.isCalled(partner.my, partner);
}

/** The spouse through whom one applies is a Hungarian citizen, whatever else. */
function citizenshipsOf({ ancestor, partner: { citizenships } }) {
  if (!is(ancestor.basis, 'spouse')) return citizenships;
  const hungary = countryOptions().find(({ value }) => value === 'Hungary');
  return [...new Set([hungary, ...(citizenships ?? [])])];
}

const togetherWeSpeak = ({ languages }) =>
  t`egymással ${inLanguages(languages)} beszélünk | together we speak ${inLanguages(languages)}`;

export const PARTNER = [
  answer('maritalStatus', 'Your marital status', (facts) => [
    facts.partner.status,
    moreOnStatus(facts),
  ]),
  ...sharing({ about: partnerOf, when: hasStatus(...TOGETHER) }, [
    answer('partnerName', 'name', ({ today }, them) => [
      person.isCalled(them.my, them),
      person.aged(again(them), them, today),
    ]),
    answer('partnerBorn', 'date of birth', person.whenBorn),
    answer('partnerBirthplace', 'birthplace', person.whereBorn),
    answer('partnerJob', 'work', (_, them) => person.occupation(them)),
    answer('partnerCitizenship', 'citizenship', (facts, them) => {
      const nationality = citizen(citizenshipsOf(facts));
      return [
        of(them.my, t`${nationality} | is ${nationality}`),
        person.born(again(them), at(them.birthplace)),
      ];
    }),
    answer('partnerMet', 'how you met', (_, them) => [weMet(them), weMarried(them)]),
    answer('partnerHungarian', 'Hungarian', (_, them) => [
      person.speaks(them.my, them.hungarian),
      togetherWeSpeak(them),
    ]),
  ]),
  answer(
    'homeLanguage',
    'What you speak together',
    (facts) => [
      togetherWeSpeak(facts.partner),
      person.speaks(partnerOf(facts).my, facts.partner.hungarian),
    ],
    { when: hasStatus(...TOGETHER) },
  ),
  ...sharing({ when: hasStatus('married') }, [
    answer('wedding', 'Your wedding', (facts) => [
      weMarried(facts.partner),
      facts.partner.wedding?.month && marriedFor(facts),
    ]),
    answer('marriedSince', 'How long you have been married', (facts) => [
      marriedFor(facts),
      t`az esküvőnk ${at(facts.partner.weddingPlace)} volt | our wedding was ${at(facts.partner.weddingPlace)}`,
    ]),
  ]),
  answer(
    'latePartner',
    'death',
    (_, them) => [
      person.died(them.my, on(them.died)),
      person.isCalled(them.my, them),
      weMarried(them),
    ],
    { about: partnerOf, when: hasStatus('widowed') },
  ),
];
