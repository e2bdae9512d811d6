import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import DateField from '../../components/DateField.js';
import { dateText } from '../../learning/calendar.js';
import { readInterviewDate } from '../../learning/plan/aim.js';
import { useAim } from '../../state/useAim.js';
import { useToday } from '../../state/useToday.js';

const LABEL = 'Interview date';

function partsOf(date) {
  const [year, month, day] = date?.split('-') ?? [];
  return { year, month, day };
}

/** The day of the interview, which becomes the aim as soon as it is a date. Emptying it takes it away. */
export default function InterviewDate() {
  const today = useToday();
  const [{ interviewDate }, change] = useAim();
  const [draft, setDraft] = useState(null);
  // A date set on another screen replaces what was typed here.
  const isTyped = draft?.saved === interviewDate;
  const parts = isTyped ? draft.parts : partsOf(interviewDate);
  const { date, problem, isPartial } = readInterviewDate(parts, today);
  // A date that has gone by since it was set is no mistake.
  const error = isTyped && !isPartial ? problem : null;
  const hint = date ? dateText(date, 'cccc d LLLL yyyy') : 'Leave it empty until you have one.';

  function edit(typed) {
    const { date: given } = readInterviewDate(typed, today);
    const saved = given === undefined ? interviewDate : given;
    setDraft({ parts: typed, saved });
    change({ interviewDate: saved, ...(given && { start: 'interview' }) });
  }

  return (
    <View style={styles.field}>
      <DateField label={LABEL} name={LABEL} value={parts} error={error} onChange={edit} />
      {!error && (
        <AppText variant="small" color="mutedText">
          {problem ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
