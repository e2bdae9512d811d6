import { useMemo } from 'react';
import { verbFor } from '../../grammar/verbs/index.js';
import VerbPage from './conjugation/VerbPage.js';
import VerbSummary from './conjugation/VerbSummary.js';

export default function ConjugationScreen({ route }) {
  const { verbId, cell = null } = route.params;
  const verb = useMemo(() => verbFor(verbId), [verbId]);
  return <VerbPage opensExplained verb={verb} matched={cell} above={<VerbSummary verb={verb} />} />;
}
