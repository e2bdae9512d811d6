import { useState } from 'react';
import Choices from '../../../components/Choices.js';
import Page from '../../../components/Page.js';
import SelectField from '../../../components/SelectField.js';
import VoiceNotice from '../../../components/VoiceNotice.js';
import { baseOf, viewWith } from '../../../learning/wordTables/index.js';
import { DEGREE_LABELS, OWNER_LABELS } from '../../../learning/wordTables/layouts.js';
import FormTable from '../tables/FormTable.js';
import TapHint from '../tables/TapHint.js';
import { useCells } from '../tables/useCells.js';

const optionsOf = (none, labels) =>
  [[null, none], ...Object.entries(labels)].map(([value, label]) => ({ value, label }));

const PICKERS = {
  owner: { label: 'Owner', title: 'Whose is it?', options: optionsOf('no owner', OWNER_LABELS) },
  degree: { label: 'Degree', title: 'Choose a degree', options: optionsOf('plain', DEGREE_LABELS) },
};

/** The tables of a word that declines, open on the `matched` cell. */
export default function NominalPage({ paradigm, views, matched, above, below }) {
  const [view, setView] = useState(() => viewWith(views, matched));
  const [base, setBase] = useState(() => baseOf(matched));
  const { page, table, clear } = useCells(paradigm, matched, { opensExplained: false });

  const changing = (set) => (value) => {
    set(value);
    clear();
  };

  return (
    <Page {...page}>
      {above}
      {views.length > 1 && (
        <Choices
          tabs
          label="Table"
          options={views.map((value) => ({ value, label: value.label }))}
          value={view}
          onChange={changing(setView)}
        />
      )}
      {view.varies && (
        <SelectField
          inRow
          {...PICKERS[view.varies]}
          value={base[view.varies] ?? null}
          onChange={changing((value) => setBase({ [view.varies]: value }))}
        />
      )}
      {view.tables(base, matched?.case).map((each, at) => (
        <FormTable key={`${view.id} ${at}`} table={each} {...table} />
      ))}
      <TapHint />
      {below}
      <VoiceNotice />
    </Page>
  );
}
