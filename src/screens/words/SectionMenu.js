import { Fragment } from 'react';
import Heading from '../../components/Heading.js';
import MenuCard from '../../components/MenuCard.js';
import { useSections } from '../../state/useSections.js';

const GROUPS = { everyday: 'Everyday words', exam: 'For the exam' };

/** A card for each curated section, under its group. `cardFor(sectionId)` gives its other props. */
export default function SectionMenu({ cardFor }) {
  const sections = useSections();
  return Object.entries(GROUPS).map(([group, heading]) => (
    <Fragment key={group}>
      <Heading>{heading}</Heading>
      {sections
        .filter((section) => section.group === group)
        .map((section) => (
          <MenuCard key={section.id} title={section.title} {...cardFor(section.id)} />
        ))}
    </Fragment>
  ));
}
