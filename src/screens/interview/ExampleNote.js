import AppText from '../../components/AppText.js';
import { isOwn } from '../../learning/story/rewrites.js';

export default function ExampleNote({ answer }) {
  return !isOwn(answer) && <AppText variant="small">An example, not your own facts.</AppText>;
}
