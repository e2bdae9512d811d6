import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';

const NOTES = {
  recording: 'Recording. It is deleted when you move on.',
  refused:
    'The microphone is not allowed. To record, allow it in your device’s or browser’s settings. Everything else works without it.',
  failed:
    'The recording did not work. Check that a microphone is connected and free, and try again.',
};

/** `recording` is from useRecording. */
export default function RecordButtons({ recording: { status, record, stop, play } }) {
  const isRecording = status === 'recording';
  return (
    <>
      <ButtonRow>
        <Button
          kind={isRecording ? 'danger' : 'light'}
          icon={isRecording ? 'stop' : 'mic'}
          label={isRecording ? 'Stop' : 'Record'}
          onPress={() => status !== 'starting' && (isRecording ? stop() : record())}
        />
        <Button
          kind="light"
          icon="play"
          label="Play mine"
          disabled={status !== 'recorded'}
          onPress={play}
        />
      </ButtonRow>
      {status in NOTES && (
        <AppText role={isRecording ? undefined : 'alert'} variant="small" centred>
          {NOTES[status]}
        </AppText>
      )}
    </>
  );
}
