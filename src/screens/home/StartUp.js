import { reloadAppAsync } from 'expo';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import { column } from '../../components/layout.js';
import Message from '../../components/Message.js';
import { StorageContext, useOpenStorage } from '../../state/storage.js';
import { causeOf } from '../../storage/failures.js';
import { themedStyles } from '../../theme.js';

/** Shows the app over its storage, or says why it cannot. */
export default function StartUp({ children }) {
  const styles = useStyles();
  const { status, storage, error } = useOpenStorage();
  if (status === 'open') return <StorageContext value={storage}>{children}</StorageContext>;
  if (status === 'opening') return null;
  return (
    <View role="main" style={styles.page}>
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

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.taskPage },
}));
