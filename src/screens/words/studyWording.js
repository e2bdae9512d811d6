import { grouped } from '../../components/counted.js';

/** What to say of a section's entry in `useStudies`, if it has one. */
export function studyText(study) {
  if (!study) return null;
  return study.active > 0 ? `Studying, ${grouped(study.started)} started` : 'Stopped';
}
