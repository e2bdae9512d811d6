import IconButton from '../../components/IconButton.js';
import { shareLink } from '../../device/addressBar';
import { useNotify } from '../../state/NoticeProvider.js';
import { addressOf } from './addresses.js';

export default function ShareButton({ route }) {
  const notify = useNotify();

  async function share() {
    try {
      if (await shareLink(addressOf(route))) notify({ message: 'Link copied' });
    } catch (error) {
      // A browser reports a closed share sheet as an error.
      if (error.name !== 'AbortError')
        notify({ isError: true, message: 'The link could not be shared.' });
    }
  }

  return <IconButton icon="share-outline" label="Share link" color="onFill" onPress={share} />;
}
