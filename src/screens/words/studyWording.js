import { grouped } from '../../components/counted.js';

/** What to say of a section's entry in `useStudies`. */
export const studyText = ({ active, started }) =>
  active > 0 ? `Studying, ${grouped(started)} started` : 'Stopped';
