import SelectField from '../../components/SelectField.js';
import { useSections } from '../../state/useSections.js';

export default function SectionField({ sectionId, onChange }) {
  const sections = useSections().map(({ id, title }) => ({ value: id, label: title }));
  return (
    <SelectField
      label="Section"
      title="Choose a section"
      options={[{ value: null, label: 'No section' }, ...sections]}
      value={sectionId}
      onChange={onChange}
    />
  );
}
