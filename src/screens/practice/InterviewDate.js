import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { dateText } from '../../learning/calendar.js';
import { readInterviewDate } from '../../learning/plan/aim.js';
import { useAim } from '../../state/useAim.js';
import { useToday } from '../../state/useToday.js';
import DateField from '../story/DateField.js';

const LABEL = 'Interview date';

function partsOf(date) {
  const [year, month, day] = date?.split('-') ?? [];
  return { year, month, day };
}

/** The day of the interview, saved as soon as it is a date. Emptying it takes the date away. */
export default function InterviewDate() {
  const today = useToday();
  const [{ interviewDate }, change] = useAim();
  const [draft, setDraft] = useState(null);
  // A date set on another screen replaces what was typed here.
  const parts = draft?.saved === interviewDate ? draft.parts : partsOf(interviewDate);
  const { date, problem, isPartial } = readInterviewDate(parts, today);
  const hint = date ? dateText(date, 'cccc d LLLL yyyy') : 'Leave it empty until you have one.';

  function edit(typed) {
    const { date: saved = interviewDate } = readInterviewDate(typed, today);
    setDraft({ parts: typed, saved });
    change({ interviewDate: saved });
  }

  return (
    <View style={styles.field}>
      <DateField
        label={LABEL}
        name={LABEL}
        value={parts}
        error={isPartial ? null : problem}
        onChange={edit}
      />
      {(!problem || isPartial) && (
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
