import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../components/Button.js';
import Heading from '../../../components/Heading.js';
import MenuCard from '../../../components/MenuCard.js';
import { potentialOf } from '../../../grammar/verbs/index.js';
import FormTable from '../tables/FormTable.js';
import { isUnderMoreForms, tableOf, wordTableOf } from './tables.js';

/** The participles, the personal infinitive, and the -hat/-het verb that can be opened in turn. */
export default function MoreForms({ verb, table }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(isUnderMoreForms(table.marked));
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
          <FormTable table={wordTableOf(verb)} {...table} />
          <FormTable table={tableOf('personalInfinitive', 'Personal infinitive')} {...table} />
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
