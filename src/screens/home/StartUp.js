import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import { earlyAppearance } from '../../device/appearance';
import { StorageContext, useOpenStorage } from '../../state/storage.js';
import { Themed } from '../../state/ThemeProvider.js';
import { causeOf } from '../../storage/failures.js';
import { themedStyles } from '../../theme.js';

function Obstacle({ status, error }) {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <StatusBar style="auto" />
      <View style={column}>
        {status === 'otherTab' ? (
          <Message
            icon="browsers"
            title="Ragozó is open in another tab"
            text="To keep your progress safe, it runs in one tab at a time. Close the other and it will carry on here."
          />
        ) : (
          <Message
            icon="warning"
            title="Your saved data could not be opened"
            text={`Nothing has been erased or replaced. ${causeOf(error)}`}
          >
            <Button label="Try again" onPress={() => reloadAppAsync()} />
          </Message>
        )}
      </View>
    </View>
  );
}

/** Shows the app over its storage, or says why it cannot. */
export default function StartUp({ children }) {
  const { status, storage, error } = useOpenStorage();
  if (status === 'open') return <StorageContext value={storage}>{children}</StorageContext>;
  if (status === 'opening') return null;
  return (
    <Themed appearance={earlyAppearance()}>
      <Obstacle status={status} error={error} />
    </Themed>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.taskPage },
}));
