// A verb's stems: the forms that stand before each kind of ending, the usual one first.
//
//   beforeVowel      érz-ek, ugr-ik, löv-ök
//   beforeConsonant  érez-ni, ugr-a-ni, tanít-a-sz: each with its own way of linking
//   full             érez-zük, ugor-j, ugor-hat: before j and h, which take no linking vowel

import { add, formFrom, labelled, mapped, TOLERATED, tolerated } from '../form.js';
import { decidingVowel, harmonyOf } from '../sounds.js';
import { LOW_LINK, MID_LINK } from './endings.js';
import { linkingOf } from './shape.js';
import { addLinkingVowel } from './soundRules.js';

const LINKED = { links: true, label: null };
const BARE = { links: false, label: null };
const DATED_LINKED = { links: true, label: TOLERATED };
const MARGINAL_BARE = { links: false, label: TOLERATED };

const everywhere = (ways) => ({ s: ways, t: ways, l: ways, n: ways });

/** Whether a linking vowel comes before -sz, -tok, -lak, and -nak, -na or -ni, by first letter. */
const LINKING = {
  // kérsz, kérni
  never: everywhere([BARE]),
  // állsz, állni; once állasz, állani
  rarely: everywhere([BARE, DATED_LINKED]),
  // furcsállni or furcsállani
  sometimes: everywhere([BARE, LINKED]),
  // zengeni or zengni
  either: everywhere([LINKED, BARE]),
  // mondasz or mondsz, but mondani
  usually: { ...everywhere([LINKED, MARGINAL_BARE]), s: [LINKED, BARE], t: [LINKED, BARE] },
  // oldani, ajánlani; once oldni, ajánlni
  normally: everywhere([LINKED, MARGINAL_BARE]),
  // tanítasz, tanítani
  always: { ...everywhere([LINKED]), s: [LINKED, MARGINAL_BARE], l: [LINKED, MARGINAL_BARE] },
};

/** Which stem of a vowel-dropping verb comes before a vowel. */
const DROPPING = {
  // mozgok
  always: (short) => [short],
  // érzek
  normally: (short, full) => [short, tolerated(full)],
  // javaslom or javasolom
  usually: (short, full) => [short, full],
  // énekelek, but énekli: the definite present turns the order round
  withObject: (short, full) => [full, short],
  // vásárolok or vásárlok
  sometimes: (short, full) => [full, short],
  // szabályozom
  rarely: (short, full) => [full, tolerated(short)],
};

/** Whether a stem that ends in a cluster (ugr-, haragsz-) keeps it before a consonant. */
const CLUSTER = {
  // ugrani
  only: (cluster, full) => [cluster, tolerated(full)],
  // hangzani or hangozni
  first: (cluster, full) => [cluster, full],
  // hiányozni or hiányzani
  second: (cluster, full) => [full, cluster],
};

/** A second stem has the harmony of its own vowels (őriz, őrz-öm), unless all are neutral (célz-). */
export const harmonyOfStem = (stem, verb) => (decidingVowel(stem) ? harmonyOf(stem) : verb.harmony);

export const secondForm = (stem, verb, rule) => formFrom(stem, harmonyOfStem(stem, verb), rule);

export const ended = (forms, ending) => mapped(forms, (form) => add(form, 'ending', ending));

const single = (form, linking) => ({
  beforeVowel: [form],
  beforeConsonant: [{ form, linking }],
  full: [form],
});

const clusterOrSecond = (verb, own, second, linking) =>
  mapped(CLUSTER[verb.cluster](own, second), (form) => ({
    form,
    linking: form === own ? linking : 'never',
  }));

const throughout = (stems) => ({ present: stems, other: stems });

/** Each gives the stems of the present, and those of the other tenses. */
const ALTERNATIONS = {
  none: (verb, own) => throughout(single(own, verb.linking)),

  // érez, érzek
  dropping(verb, own) {
    const short = secondForm(verb.secondStem, verb, 'vowelDrops');
    const beforeVowel = DROPPING[verb.dropping](short, own);
    return throughout({ ...single(own, verb.linking), beforeVowel });
  },

  // ugrik, ugorj. In some the full stem is unsettled, and with it the imperative: csukoljon.
  hiddenVowel(verb, own) {
    const full = secondForm(verb.secondStem, verb, 'vowelReturns');
    if (verb.cluster === 'unsettled') {
      return throughout({ ...single(own, 'always'), full: [tolerated(full)] });
    }
    const beforeConsonant = clusterOrSecond(verb, own, full, 'always');
    return throughout({ beforeVowel: [own], beforeConsonant, full: [full] });
  },

  // alszik, aludt
  szStem(verb, own) {
    const second = secondForm(verb.secondStem, verb, 'szStem');
    const linking = linkingOf(verb.stem, verb.isIk);
    const present = single(own, linking);
    if (linking !== 'never') {
      present.beforeConsonant = clusterOrSecond(verb, own, second, linking);
      present.full = [second];
    }
    return { present, other: single(second, verb.linking) };
  },

  // lő, lövök
  vStem(verb, own) {
    const beforeVowel = [formFrom(verb.secondStem, verb.harmony, 'vStem')];
    return throughout({ ...single(own, 'never'), beforeVowel });
  },
};

export const stemsOf = (verbClass) =>
  ALTERNATIONS[verbClass.alternation](verbClass, formFrom(verbClass.stem, verbClass.harmony));

/** The stems, with any linking vowel, that come before an ending that starts with this letter. */
export function stemsBefore(letter, { beforeConsonant }) {
  const forms = [];
  for (const { form, linking } of beforeConsonant) {
    // hallak, ajánllak
    const ways = letter === 'l' && /[ln]l$/.test(form.stem) ? LINKING.rarely : LINKING[linking];
    for (const { links, label } of ways[letter]) {
      const vowels = letter === 't' ? MID_LINK : LOW_LINK;
      forms.push(labelled(label, links ? addLinkingVowel(form, vowels, 'linkingVowel') : form));
    }
  }
  return forms;
}
