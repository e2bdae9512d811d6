import { useState } from 'react';
import { TextInput } from 'react-native';
import Row from './Row.js';
import { fieldBox, themedStyles, typography, useColors } from '../theme.js';
import Labelled from './Labelled.js';

const BOXES = [
  { unit: 'year', hint: 'YYYY' },
  { unit: 'month', hint: 'MM' },
  { unit: 'day', hint: 'DD' },
];

/** A date in the Hungarian order, or with `isYear` its year alone. Month and day may stay empty. */
export default function DateField({ label, name, value = {}, error, isYear, onChange }) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(null);
  const typed = value[focused?.unit] ?? '';
  // 19 is on its way to 1985, and 0 to 03.
  const isHalfway = focused && (value.year?.length !== 4 || typed === '0');
  return (
    <Labelled
      label={isYear ? label : `${label}: year, month, day`}
      error={isHalfway ? null : error}
    >
      <Row>
        {BOXES.slice(0, isYear ? 1 : undefined).map((box) => (
          <TextInput
            key={box.unit}
            aria-label={isYear ? name : `${name}, ${box.unit}`}
            aria-invalid={Boolean(error) && !isHalfway}
            placeholder={box.hint}
            placeholderTextColor={colors.mutedText}
            inputMode="numeric"
            autoComplete="off"
            maxLength={box.hint.length}
            value={String(value[box.unit] ?? '')}
            onChangeText={(text) => onChange({ ...value, [box.unit]: text })}
            onFocus={() => setFocused(box)}
            onBlur={() => setFocused(null)}
            style={[
              styles.box,
              { flex: 2 + box.hint.length },
              error && !isHalfway && styles.invalid,
            ]}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { ...fieldBox(colors), ...typography.body, color: colors.text, minWidth: 0 },
  invalid: { borderColor: colors.wrong },
}));
