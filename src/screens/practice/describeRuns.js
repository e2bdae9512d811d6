export const describeRuns = (scores) =>
  scores
    ? `${scores.runs} ${scores.runs === 1 ? 'run' : 'runs'} · mean ${scores.meanScore}%`
    : 'Not tried yet';
