import Card from '../../components/Card.js';
import Reaction from '../../components/Reaction.js';
import { usePresentation } from '../../state/usePresentation.js';

/** What the Owl or Enthusiastic Mode says to a learner whose streak has lapsed, until the next pass. */
export default function Welcome({ streak }) {
  const presentation = usePresentation([{ type: 'return', streak, atRest: true }]);
  if (!presentation.voice) return null;
  return (
    <Card tone="sheet">
      <Reaction presentation={presentation} isCompact />
    </Card>
  );
}
