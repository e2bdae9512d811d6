import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Meter from '../../components/Meter.js';
import Page from '../../components/Page.js';
import TextField from '../../components/TextField.js';
import { useImport } from '../../state/useImport.js';
import ImportPreview from './ImportPreview.js';

/** Takes pasted words or a file, to go in the list with the route's `title` or in a new one. */
export default function ImportScreen({ route }) {
  const job = useImport();
  const [text, setText] = useState('');
  const meter = job.progress !== null && (
    <Meter label="Importing" done={Math.round(100 * job.progress)} total={100} />
  );
  if (job.preview) return <ImportPreview job={job} listTitle={route.params?.title} meter={meter} />;

  return (
    <Page
      footer={
        meter || (
          <ButtonRow>
            <Button label="Choose a file" kind="secondary" onPress={job.openFile} />
            <Button
              label="Preview"
              disabled={text.trim() === ''}
              onPress={() => job.openText(text)}
            />
          </ButtonRow>
        )
      }
    >
      {job.refusal && !meter && (
        <Card tone="wrongTile">
          <AppText role="alert">{job.refusal}</AppText>
        </Card>
      )}
      <Card>
        <TextField
          label="Paste your words"
          placeholder={'alma – apple\nhíd – bridge'}
          multiline
          rows={8}
          textAlignVertical="top"
          value={text}
          onChangeText={setText}
        />
        <AppText variant="small">
          One word to a line, with either language first. A list in Hungarian alone gets its
          meanings from the dictionary.
        </AppText>
      </Card>
      <Card tone="sheet">
        <AppText variant="small">
          Or choose a file: Excel (.xlsx), CSV, text, or an Anki export (.apkg or .txt), of up to
          50,000 rows. You see everything before it is saved.
        </AppText>
      </Card>
    </Page>
  );
}
