import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Choices from '../../../components/Choices.js';
import Page from '../../../components/Page.js';
import RichText from '../../../components/RichText.js';
import VoiceNotice from '../../../components/VoiceNotice.js';
import { objectNote } from '../../../grammar/verbs/index.js';
import { canDrill, oneVerbDrill } from '../../../learning/questions/verbTopics.js';
import { useNotify } from '../../../state/NoticeProvider.js';
import FormTable from '../tables/FormTable.js';
import TapHint from '../tables/TapHint.js';
import { useCells } from '../tables/useCells.js';
import MoreForms from './MoreForms.js';
import { verbParadigm } from './paradigm.js';
import { tableOf, tablesAsText, tabOf, TABS, tensesUnder, tenseTitle } from './tables.js';

/** A verb's tables, open on the `matched` cell, with `above` over them and `below` under them. */
export default function VerbPage({ verb, matched, opensExplained, above, below }) {
  const navigation = useNavigation();
  const [tab, setTab] = useState(tabOf(matched));
  const { page, table, clear } = useCells(verbParadigm(verb), matched, { opensExplained });
  const notify = useNotify();
  const remark = (!verb.tenses || verb.tenses.includes(tab)) && objectNote(verb);

  function openTab(next) {
    setTab(next);
    clear();
  }

  async function copy() {
    const isCopied = await setStringAsync(tablesAsText(verb, tab)).catch(() => false);
    notify(
      isCopied
        ? { message: 'Table copied' }
        : { isError: true, message: 'The clipboard refused the table.' },
    );
  }

  return (
    <Page {...page}>
      {above}
      <Choices
        tabs
        label="Tense"
        options={TABS.map((value) => ({ value, label: tenseTitle(value) }))}
        value={tab}
        onChange={openTab}
      />
      {remark && <RichText variant="small">{remark}</RichText>}
      {tensesUnder(tab).map((tense) => (
        <FormTable
          key={tense}
          table={tableOf(tense, tense === tab ? undefined : tenseTitle(tense))}
          {...table}
        />
      ))}
      <TapHint />
      <ButtonRow>
        {canDrill(verb) && (
          <Button
            label="Drill this verb"
            onPress={() => navigation.push('Drill', oneVerbDrill(verb, tab))}
          />
        )}
        <Button kind="secondary" icon="copy-outline" label="Copy table" onPress={copy} />
      </ButtonRow>
      <MoreForms verb={verb} table={table} />
      {below}
      <VoiceNotice />
    </Page>
  );
}
