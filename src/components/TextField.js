import { useEffect } from 'react';
import { TextInput, View } from 'react-native';
import { fieldBox, themedStyles, typography, useColors } from '../theme.js';
import AccentKeys from './AccentKeys.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Labelled from './Labelled.js';
import { useCaret } from './useCaret.js';

/**
 * A labelled input with its error beside it. `search` swaps the printed label for a lens and a
 * clear button; `accents` adds the keys for á to ű. One that `isCompact` has no printed label and one
 * row of keys, an `action` is a button at its end, and with `takesFocus` it has the last word on the
 * focus as it appears.
 */
export default function TextField({
  label,
  value,
  onChangeText,
  error,
  search,
  accents,
  isCompact,
  action,
  takesFocus,
  ...props
}) {
  const colors = useColors();
  const styles = useStyles();
  const { insert, inputProps } = useCaret(value, onChangeText);
  const input = inputProps.ref;
  useEffect(() => {
    if (takesFocus) input.current.focus();
  }, [takesFocus, input]);

  return (
    <View style={styles.field}>
      <Labelled label={!search && !isCompact && label} error={error}>
        <View>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint={search ? 'search' : undefined}
            placeholderTextColor={colors.mutedText}
            style={[
              styles.input,
              search && styles.searchInput,
              action && styles.clearOfAction,
              error && styles.invalid,
            ]}
            {...inputProps}
            {...props}
          />
          {search && (
            <View style={[styles.overlay, styles.lens]}>
              <Icon name="search" size={20} />
            </View>
          )}
          {search && value !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear"
              onPress={() => inputProps.onChangeText('')}
              style={[styles.overlay, styles.clear]}
            />
          )}
          {action && <View style={[styles.overlay, styles.clear]}>{action}</View>}
        </View>
      </Labelled>
      {accents && <AccentKeys onKey={insert} isOneRow={isCompact} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: { ...fieldBox(colors), ...typography.body, color: colors.text },
  searchInput: { paddingLeft: 40, paddingRight: 44 },
  clearOfAction: { paddingRight: 44 },
  invalid: { borderColor: colors.wrong },
  overlay: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  lens: { left: 12, pointerEvents: 'none' },
  clear: { right: 0 },
}));
