import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import TextLink from '../../components/TextLink.js';
import Title from '../../components/Title.js';
import { capitalise } from '../../grammar/text.js';
import Field from './Field.js';

/** The fields that apply. */
function Fields({ fields, base, facts, owner, form }) {
  return Object.entries(fields).map(([name, field]) => {
    const path = `${base}.${name}`;
    if (form.idle.has(path)) return null;
    if (field.type === 'list')
      return <List key={path} {...{ field, path, form }} items={facts[name]} />;
    return <Field key={path} {...{ field, path, owner, form }} fact={facts[name]} />;
  });
}

function Item({ field, base, facts, title, form }) {
  const [isAsking, setIsAsking] = useState(false);
  const paths = Object.keys(form.values).filter((path) => path.startsWith(`${base}.`));
  const hasAnswers = paths.filter((path) => form.values[path] !== undefined).length > 1;
  const remove = () => form.change(Object.fromEntries(paths.map((path) => [path, undefined])));
  return (
    <Card tone="sheet">
      <Title>{title}</Title>
      <Fields fields={field.fields} owner={title} {...{ base, facts, form }} />
      <TextLink
        label={`Remove ${title.toLowerCase()}`}
        onPress={hasAnswers ? () => setIsAsking(true) : remove}
      />
      <ConfirmDialog
        visible={isAsking}
        title={`Remove ${title.toLowerCase()}?`}
        message="What you have entered about them is erased."
        confirmLabel="Remove"
        onConfirm={remove}
        onCancel={() => setIsAsking(false)}
      />
    </Card>
  );
}

function List({ field, path, items, form }) {
  // A key is never used again, so a backup or a rewrite cannot take one child for another.
  function add() {
    const key = Math.max(Date.now(), ...items.map((item) => item.key + 1));
    form.change({ [`${path}.${key}.key`]: key });
  }

  return (
    <>
      {Boolean(field.note) && items.length > 1 && <AppText variant="small">{field.note}</AppText>}
      {items.map((item, at) => (
        <Item
          key={item.key}
          {...{ field, form }}
          base={`${path}.${item.key}`}
          facts={item}
          title={`${capitalise(field.item)} ${at + 1}`}
        />
      ))}
      {items.length < field.most && (
        <Button label={`Add a ${field.item}`} icon="add" kind="secondary" onPress={add} />
      )}
    </>
  );
}

/** A section's card, unless earlier answers have ruled out all of its fields. */
export default function Section({ section: { id, title, fields }, form }) {
  if (Object.keys(fields).every((name) => form.idle.has(`${id}.${name}`))) return null;
  return (
    <Card>
      {Boolean(title) && <Title>{title}</Title>}
      <Fields fields={fields} base={id} facts={form.facts[id]} owner={title} form={form} />
    </Card>
  );
}
