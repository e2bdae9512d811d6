import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Choices from '../../components/Choices.js';
import { counted } from '../../components/counted.js';
import IconButton from '../../components/IconButton.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import TextField from '../../components/TextField.js';
import TextLink from '../../components/TextLink.js';
import Total from '../../components/Total.js';
import { tidy } from '../../grammar/text.js';
import { MAX_TITLE_LENGTH, titleFromFileName } from '../../learning/wordLists.js';
import { GAP, RADIUS, themedStyles } from '../../theme.js';
import ImportRow from './ImportRow.js';
import MendRowDialog from './MendRowDialog.js';

// A row that needs a look is slower to show, since a suggestion is sought for it.
const FIRST_ROWS = 20;
const MORE_ROWS = 150;
const MOST_REMARKS = 30;

const VIEWS = [
  { value: 'all', label: 'All' },
  { value: 'fresh', label: 'New' },
  { value: 'known', label: 'Already yours' },
];

/** What an import would add, for the learner to mend and confirm. */
export default function ImportPreview({ job, listTitle, meter }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { fresh, known, toLookAt, words, remarks, fileName, tables } = job.preview;
  const namesLists = words.some(({ list }) => list);
  const isFiled = namesLists || tables[0].isExport;
  const [title, setTitle] = useState(listTitle ?? (isFiled ? '' : titleFromFileName(fileName)));
  const [view, setView] = useState('all');
  const [shown, setShown] = useState(FIRST_ROWS);
  const [mending, setMending] = useState(null);
  const rows = useMemo(
    () => ({ fresh, known })[view] ?? [...toLookAt, ...fresh, ...known],
    [view, fresh, known, toLookAt],
  );
  const blocked = toLookAt.filter(({ problem }) => problem.isBlocking);
  const fixable = blocked.filter(({ problem }) => problem.fix);

  async function add() {
    const imported = await job.add(tidy(title));
    if (imported) navigation.popTo('WordList', { sectionId: imported.sectionId, imported });
  }

  return (
    <Page
      footer={
        meter || (
          <>
            {blocked.length > 0 && (
              <AppText variant="small" centred>
                Left out unless mended: {counted(blocked.length, 'row')}
              </AppText>
            )}
            <Button
              label={`Add ${counted(words.length, 'word')}`}
              disabled={words.length === 0}
              onPress={add}
            />
          </>
        )
      }
    >
      <Card tone="banner">
        <Row wrap>
          <Total icon="add-circle" value={fresh.length} label="New" />
          <Total icon="bookmark" value={known.length} label="Already yours" />
          <Total icon="alert-circle" value={toLookAt.length} label="Need a look" />
        </Row>
      </Card>
      <Card>
        <TextField
          label="List"
          placeholder={namesLists ? 'As in the file' : 'No list'}
          maxLength={MAX_TITLE_LENGTH}
          value={title}
          onChangeText={setTitle}
        />
        {remarks.slice(0, MOST_REMARKS).map((remark) => (
          <AppText key={remark} variant="small" color="mutedText">
            {remark}
          </AppText>
        ))}
        <Row wrap style={styles.links}>
          <TextLink label="Start over" onPress={job.startOver} />
          {fixable.length > 1 && (
            <TextLink
              label={`Use ${counted(fixable.length, 'suggestion')}`}
              onPress={() => job.mend(fixable.map((row) => [row, row.problem.fix]))}
            />
          )}
        </Row>
      </Card>
      {(known.length > 0 || toLookAt.length > 5) && (
        <Choices label="Show" options={VIEWS} value={view} onChange={setView} />
      )}
      <Row>
        <AppText variant="label" color="heading" centred style={styles.side}>
          Hungarian
        </AppText>
        <IconButton
          icon="swap-horizontal"
          label="Swap the columns"
          onPress={job.swap}
          style={styles.swap}
        />
        <AppText variant="label" color="heading" centred style={styles.side}>
          English
        </AppText>
      </Row>
      {!meter &&
        rows
          .slice(0, shown)
          .map((row) => (
            <ImportRow
              key={row.index}
              row={row}
              onFix={(fix) => job.mend([[row, fix]])}
              onEdit={() => setMending(row)}
            />
          ))}
      {!meter && rows.length > shown && (
        <Button
          label="Show more"
          kind="secondary"
          onPress={() => setShown(shown + (rows[shown].problem ? FIRST_ROWS : MORE_ROWS))}
        />
      )}
      {mending && (
        <MendRowDialog
          row={mending}
          onMend={(fields) => job.mend([[mending, fields]])}
          onClose={() => setMending(null)}
        />
      )}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  links: { justifyContent: 'space-between', marginVertical: -GAP / 2 },
  side: { flex: 1 },
  swap: { borderRadius: RADIUS, backgroundColor: colors.tile },
}));
