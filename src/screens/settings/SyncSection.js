import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Title from '../../components/Title.js';
import { useSync } from '../../state/SyncProvider.js';
import { describeSync } from './syncWording.js';

export default function SyncSection() {
  const { sync, acceptAccount, ...state } = useSync();
  const [isAsking, setIsAsking] = useState(false);
  const { icon, title, notes } = describeSync(state);
  const isOtherAccount = state.status === 'otherAccount';

  function accept() {
    setIsAsking(false);
    acceptAccount();
  }

  return (
    <>
      <Card>
        <Title>Sync</Title>
        <Row>
          <Icon name={icon} size={24} color="heading" />
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
        </Row>
        {notes.map((note) => (
          <AppText key={note} variant="small">
            {note}
          </AppText>
        ))}
        {state.status === 'failed' && <Button label="Try again" onPress={sync} />}
        {isOtherAccount && <Button label="Use this account" onPress={() => setIsAsking(true)} />}
      </Card>
      <ConfirmDialog
        visible={isAsking && isOtherAccount}
        title="Sync with this account?"
        message="The words, cards and history on this device will be uploaded to this iCloud account and merged with any that it holds. This cannot be undone."
        cancelLabel="Not now"
        confirmLabel="Upload and merge"
        onCancel={() => setIsAsking(false)}
        onConfirm={accept}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
