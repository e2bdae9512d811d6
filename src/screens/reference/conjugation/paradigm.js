import { describeCell, explain, tableForms, whyEmpty } from '../../../grammar/verbs/index.js';

const ROLE_NAMES = {
  prefix: 'prefix',
  stem: 'stem',
  link: 'linking vowel',
  tense: 'tense mark',
  ending: 'ending',
  auxiliary: 'helper verb',
};

// The n of látnom stands where a tense's mark would.
const INFINITIVE_ROLE_NAMES = { ...ROLE_NAMES, tense: 'infinitive mark' };

function rolesOf(form, { tense }) {
  const names = tense === 'personalInfinitive' ? INFINITIVE_ROLE_NAMES : ROLE_NAMES;
  return form.parts.flatMap((part) => names[part.role] ?? []).join(' + ');
}

/** All of the first form's notes, then what sets each other form apart. */
function notesOn([first, ...others]) {
  const told = new Set(first.rules.map((rule) => rule.id));
  const differences = others.map((form) => {
    const rule = form.rules.find(({ id }) => !told.has(id));
    if (rule) told.add(rule.id);
    return rule?.note ?? `Also right: *${form.text}*${form.label ? ` (${form.label})` : ''}.`;
  });
  return [...first.rules.map((rule) => rule.note), ...differences];
}

function explainCell(verb, cell) {
  const forms = explain(verb, cell);
  const [form] = forms;
  if (!form) return { caption: describeCell(cell), notes: [whyEmpty(verb, cell)] };
  const caption = `${describeCell(cell)} · ${rolesOf(form, cell)}`;
  return { form, caption, notes: notesOn(forms), pageId: form.rules[0].pageId };
}

/** A verb as its tables see it. learning/wordTables/cells.js has the shape. */
export const verbParadigm = (verb) => ({
  formsIn: (cell) => tableForms(verb, cell),
  describe: describeCell,
  explain: (cell) => explainCell(verb, cell),
  isByRule: verb.byRule,
});
