import { useCurator } from '../../state/useCurator.js';
import DeadEnd from '../navigation/DeadEnd.js';
import ModerationScreen from './ModerationScreen.js';

/** Opens Moderation only for a curator, whatever a link says. */
export default function ModerationGate(props) {
  const { isCurator } = useCurator();
  if (isCurator) return <ModerationScreen {...props} />;
  return (
    <DeadEnd
      icon="lock-closed"
      title="Moderation is for curators"
      text="If you have the curator code, enter it in Settings."
    />
  );
}
