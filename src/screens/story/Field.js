import Choices from '../../components/Choices.js';
import DateField from '../../components/DateField.js';
import Labelled from '../../components/Labelled.js';
import TextField from '../../components/TextField.js';
import { LONGEST_TEXT } from '../../learning/story/values.js';
import PickField from './PickField.js';
import PlaceField from './PlaceField.js';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
const SIDE_BY_SIDE = 3;

function Picked({ field, name, value, onChange }) {
  const options = field.options?.() ?? YES_OR_NO;
  if (options.length <= SIDE_BY_SIDE) {
    // Every field is optional, so a second tap takes the answer back.
    const toggle = (picked) => onChange(picked === value ? undefined : picked);
    return <Choices label={name} options={options} value={value} onChange={toggle} />;
  }
  return (
    <PickField
      label="Choose"
      name={name}
      options={options}
      most={field.most}
      values={[value].flat()}
      onChange={(values) => onChange(field.most && values.length > 0 ? values : values[0])}
    />
  );
}

/** One field of the story, by its type. `owner` names whose it is for a screen reader. */
export default function Field({ field, path, owner, fact, form }) {
  const { type, label } = field;
  const value = form.values[path] ?? undefined;
  const error = form.problems[path];
  const name = owner ? `${owner}: ${label}` : label;
  const onChange = (next) => form.change({ [path]: next === '' ? undefined : next });
  const typing = {
    label,
    error,
    // One over, so that a pasted text is refused and not silently cut.
    maxLength: LONGEST_TEXT + 1,
    accents: type !== 'number' && form.focused === path,
    onFocus: () => form.setFocused(path),
  };

  if (type === 'place')
    return <PlaceField {...typing} {...{ name, value, onChange }} site={fact} />;
  if (type === 'date' || type === 'year') {
    return <DateField {...{ label, name, value, error, onChange }} isYear={type === 'year'} />;
  }
  if (type === 'one' || type === 'several' || type === 'yesNo') {
    return (
      <Labelled label={label} error={error}>
        <Picked {...{ field, name, value, onChange }} />
      </Labelled>
    );
  }
  return (
    <TextField
      {...typing}
      aria-label={name}
      autoCapitalize="words"
      inputMode={type === 'number' ? 'numeric' : 'text'}
      value={String(value ?? '')}
      onChangeText={onChange}
    />
  );
}
