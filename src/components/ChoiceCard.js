import Card from './Card.js';
import Choices from './Choices.js';
import Title from './Title.js';

/** A titled card of Choices. Its children go under them. */
export default function ChoiceCard({ style, children, ...choices }) {
  return (
    <Card style={style}>
      <Title>{choices.label}</Title>
      <Choices {...choices} />
      {children}
    </Card>
  );
}
