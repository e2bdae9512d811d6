import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button.js';
import Heading from '../../../components/Heading.js';
import MenuCard from '../../../components/MenuCard.js';
import { potentialOf } from '../../../grammar/verbs/index.js';
import FormTable from './FormTable.js';
import { isUnderMoreForms, rowsOf, wordRowsOf } from './tables.js';

/** The participles, the personal infinitive, and the -hat/-het verb that can be opened in turn. */
export default function MoreForms(table) {
  const navigation = useNavigation();
  const { verb, selected } = table;
  const [isOpen, setIsOpen] = useState(isUnderMoreForms(selected));
  const potential = potentialOf(verb);
  const open = (verbId) => navigation.push('Conjugation', { verbId });

  if (verb.potentialOf) {
    return (
      <MenuCard
        tone="feature"
        title="The plain verb"
        subtitle={`*${verb.potentialOf}*`}
        onPress={() => open(verb.potentialOf)}
      />
    );
  }
  if (!verb.infinitive && !potential) return null;
  return (
    <>
      <Button
        kind="secondary"
        label="More forms"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && verb.infinitive && (
        <>
          <Heading>Participles and other words</Heading>
          <FormTable rows={wordRowsOf(verb)} {...table} />
          <Heading>Personal infinitive</Heading>
          <FormTable rows={rowsOf('personalInfinitive')} {...table} />
        </>
      )}
      {isOpen && potential && (
        <>
          <Heading>Can, may</Heading>
          <MenuCard
            tone="feature"
            title="With -hat/-het"
            subtitle={`*${potential.id}*`}
            onPress={() => open(potential.key)}
          />
        </>
      )}
    </>
  );
}
