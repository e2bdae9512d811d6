import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { Platform, View } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import { earlyAppearance } from '../../device/appearance';
import { StorageContext, useOpenStorage } from '../../state/storage.js';
import { Themed } from '../../state/ThemeProvider.js';
import { causeOf, isDamage } from '../../storage/failures.js';
import { themedStyles } from '../../theme.js';

const START_AGAIN = Platform.select({
  web: 'clear this site’s data in the browser’s settings',
  default: 'delete the app and install it again',
});

const explained = (error) =>
  [
    'Nothing has been erased or replaced.',
    causeOf(error),
    ...(isDamage(error)
      ? [
          `To start again, ${START_AGAIN}, which erases that file. Then restore a backup in Settings.`,
        ]
      : []),
  ].join(' ');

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
            text={explained(error)}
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
