import { Fragment } from 'react';
import Heading from '../../components/Heading.js';
import MenuCard from '../../components/MenuCard.js';
import { useListsAndSections } from '../../state/useLists.js';

const GROUPS = { own: 'My lists', everyday: 'Everyday words', exam: 'For the exam' };

/** A card for each list and section, under its group. `cardFor(sectionId)` gives its other props. */
export default function SectionMenu({ cardFor }) {
  const sections = useListsAndSections();
  return Object.entries(GROUPS).map(([group, heading]) => {
    const members = sections.filter((section) => section.group === group);
    return (
      <Fragment key={group}>
        {members.length > 0 && <Heading>{heading}</Heading>}
        {members.map(({ id, title }) => (
          <MenuCard key={id} title={title} {...cardFor(id)} />
        ))}
      </Fragment>
    );
  });
}
