import RichText from '../../components/RichText.js';

export default function Cues({ cues, centred }) {
  return (
    <RichText variant="small" centred={centred}>
      {`Listen for ${cues.map(({ hu, en }) => `*${hu}* (${en})`).join(', ')}`}
    </RichText>
  );
}
