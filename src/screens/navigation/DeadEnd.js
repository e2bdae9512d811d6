import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button.js';
import Message from '../../components/Message.js';
import Page from '../../components/Page.js';

/** Where a link stops short: a Message, and the way home. */
export default function DeadEnd({ children, ...message }) {
  const navigation = useNavigation();
  return (
    <Page>
      <Message {...message}>
        {children}
        <Button
          label="Go home"
          kind={children ? 'secondary' : 'primary'}
          onPress={() => navigation.popToTop()}
        />
      </Message>
    </Page>
  );
}
