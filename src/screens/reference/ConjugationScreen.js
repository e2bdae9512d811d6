import { setStringAsync } from 'expo-clipboard';
import { Fragment, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Choices from '../../components/Choices.js';
import Heading from '../../components/Heading.js';
import { spokenText } from '../../components/markedText.js';
import Page from '../../components/Page.js';
import RichText from '../../components/RichText.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { announce } from '../../device/screenReader';
import { formsOf, verbFor, whyEmpty } from '../../grammar/verbs/index.js';
import { canDrill, oneVerbDrill } from '../../learning/questions/verbTopics.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import CellSheet, { notesOn } from './conjugation/CellSheet.js';
import MoreForms from './conjugation/MoreForms.js';
import { tablesAsText, tabOf, TABS, tensesUnder, tenseTitle } from './conjugation/tables.js';
import TenseTable from './conjugation/TenseTable.js';
import VerbSummary from './conjugation/VerbSummary.js';

/** What the open tab's dashes or doubtful forms need said. */
function remarkOn(verb, tense) {
  if (verb.tenses && !verb.tenses.includes(tense)) return null;
  if (verb.transitivity === 'none')
    return whyEmpty(verb, { tense, object: 'definite', person: '3sg' });
  if (verb.transitivity === 'rare')
    return `*${verb.id}* rarely takes an object, so its definite and *-lak* forms are seldom needed.`;
  return null;
}

export default function ConjugationScreen({ navigation, route }) {
  const { verbId, cell: matchedCell = null } = route.params;
  const verb = useMemo(() => verbFor(verbId), [verbId]);
  const [tab, setTab] = useState(tabOf(matchedCell));
  const [selected, setSelected] = useState(matchedCell);
  const scroll = useRef(null);
  const { height } = useWindowDimensions();
  const { speak } = useSpeech();
  const notify = useNotify();
  const remark = remarkOn(verb, tab);

  function select(cell) {
    setSelected(cell);
    const [form] = formsOf(verb, cell);
    if (form) speak(form, { isBundled: true });
    announce(spokenText(notesOn(verb, cell).join(' ')));
  }

  // The header and the explanation leave the table about half of the window.
  function showMatch(row) {
    if (selected === matchedCell)
      scroll.current.scrollTo({ y: row.y + row.height - height / 2, animated: false });
  }

  function openTab(next) {
    setTab(next);
    setSelected(null);
  }

  async function copy() {
    const isCopied = await setStringAsync(tablesAsText(verb, tab)).catch(() => false);
    notify(
      isCopied
        ? { message: 'Table copied' }
        : { isError: true, message: 'The clipboard refused the table.' },
    );
  }

  const table = { verb, selected, onSelect: select, onPlace: showMatch };
  return (
    <Page
      scrollRef={scroll}
      footer={
        selected && <CellSheet verb={verb} cell={selected} onClose={() => setSelected(null)} />
      }
    >
      <VerbSummary verb={verb} />
      <Choices
        tabs
        label="Tense"
        options={TABS.map((value) => ({ value, label: tenseTitle(value) }))}
        value={tab}
        onChange={openTab}
      />
      {remark && <RichText variant="small">{remark}</RichText>}
      {tensesUnder(tab).map((tense) => (
        <Fragment key={tense}>
          {tense !== tab && <Heading>{tenseTitle(tense)}</Heading>}
          <TenseTable tense={tense} {...table} />
        </Fragment>
      ))}
      <RichText variant="small" centred>
        Tap a form to hear it and see how it is built.
      </RichText>
      <ButtonRow>
        {canDrill(verb) && (
          <Button
            label="Drill this verb"
            onPress={() => navigation.push('Drill', oneVerbDrill(verb, tab))}
          />
        )}
        <Button kind="secondary" icon="copy-outline" label="Copy table" onPress={copy} />
      </ButtonRow>
      <MoreForms {...table} />
      <VoiceNotice />
    </Page>
  );
}
