import Badge from '../../components/Badge.js';
import Row from '../../components/Row.js';

export default function ExampleBadge() {
  return (
    <Row>
      <Badge label="Example, not your own facts" />
    </Row>
  );
}
