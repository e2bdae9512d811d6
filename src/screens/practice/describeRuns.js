import { counted } from '../../components/counted.js';

export const describeRuns = (scores) =>
  scores ? `${counted(scores.runs, 'run')} · average ${scores.meanScore}%` : 'Not tried yet';
