import { setStringAsync } from 'expo-clipboard';
import { Fragment, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Choices from '../../components/Choices.js';
import Heading from '../../components/Heading.js';
import { spokenText } from '../../components/markedText.js';
import Page from '../../components/Page.js';
import RichText from '../../components/RichText.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { announce } from '../../device/screenReader';
import { formsOf, objectNote, verbFor } from '../../grammar/verbs/index.js';
import { canDrill, oneVerbDrill } from '../../learning/questions/verbTopics.js';
import { useNotify } from '../../state/NoticeProvider.js';
import { useSpeech } from '../../state/SpeechProvider.js';
import { GAP } from '../../theme.js';
import Cautions from './conjugation/Cautions.js';
import CellSheet, { notesOn } from './conjugation/CellSheet.js';
import FormTable from './conjugation/FormTable.js';
import MoreForms from './conjugation/MoreForms.js';
import {
  rowsOf,
  tablesAsText,
  tabOf,
  TABS,
  tensesUnder,
  tenseTitle,
} from './conjugation/tables.js';
import { useRowInSight } from './conjugation/useRowInSight.js';
import VerbSummary from './conjugation/VerbSummary.js';

export default function ConjugationScreen({ navigation, route }) {
  const { verbId, cell: matchedCell = null } = route.params;
  const verb = useMemo(() => verbFor(verbId), [verbId]);
  const [tab, setTab] = useState(tabOf(matchedCell));
  const [selected, setSelected] = useState(matchedCell);
  const scroll = useRef(null);
  const place = useRowInSight(scroll);
  const { speak, isVoiceMissing } = useSpeech();
  const notify = useNotify();
  const remark = (!verb.tenses || verb.tenses.includes(tab)) && objectNote(verb);

  function select(cell) {
    setSelected(cell);
    const [form] = formsOf(verb, cell);
    if (form) speak(form, { isBundled: true });
    announce(spokenText(notesOn(verb, cell).join(' ')));
  }

  // Only the cell that a search matched moves the page; a tap never does.
  const showMatch = (layout) => selected === matchedCell && place(layout);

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

  const table = { verb, selected, onSelect: select, onPlace: (row) => showMatch({ row }) };
  const footer = (selected || verb.byRule || isVoiceMissing) && (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => showMatch({ footer: nativeEvent.layout })}
    >
      <Cautions
        isByRule={verb.byRule}
        isVoiceMissing={isVoiceMissing}
        onAskAboutVoice={() => scroll.current.scrollToEnd({ animated: false })}
      />
      {selected && <CellSheet verb={verb} cell={selected} onClose={() => setSelected(null)} />}
    </View>
  );
  return (
    <Page scrollRef={scroll} footer={footer}>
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
          <FormTable rows={rowsOf(tense)} {...table} />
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

const styles = StyleSheet.create({
  footer: { gap: GAP / 2 },
});
