import { colors } from '../theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Choices from './Choices.js';

/** A titled card of Choices. Its children go under them. */
export default function ChoiceCard({ children, ...choices }) {
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading" color={colors.navy}>
        {choices.label}
      </AppText>
      <Choices {...choices} />
      {children}
    </Card>
  );
}
