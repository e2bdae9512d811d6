import RichText from '../../components/RichText.js';
import { cuesText } from '../../learning/interview/questions.js';

export default function Cues({ cues, centred }) {
  return (
    <RichText variant="small" centred={centred}>
      {cuesText(cues)}
    </RichText>
  );
}
