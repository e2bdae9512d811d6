import { useState } from 'react';
import SelectField from '../../components/SelectField.js';
import { useListsAndSections } from '../../state/useLists.js';
import ListNameDialog from './ListNameDialog.js';

const NO_SECTION = { value: null, label: 'No section' };
const NEW_LIST = { value: 'new-list', label: 'New list…' };

/** Chooses among the learner's lists and the curated sections, or makes a list. */
export default function SectionField({ label = 'Section', sectionId, onChange, inRow }) {
  const sections = useListsAndSections().map(({ id, title }) => ({ value: id, label: title }));
  const [isNaming, setIsNaming] = useState(false);

  function close(listId) {
    setIsNaming(false);
    if (listId) onChange(listId);
  }

  return (
    <>
      <SelectField
        label={label}
        title="Choose a section"
        options={[NO_SECTION, NEW_LIST, ...sections]}
        value={sectionId}
        onChange={(value) => (value === NEW_LIST.value ? setIsNaming(true) : onChange(value))}
        inRow={inRow}
      />
      {isNaming && <ListNameDialog onClose={close} />}
    </>
  );
}
