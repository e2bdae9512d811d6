// iCloud tells of an upload that was over its quota, but never of one that it took. So a refusal
// stands until a second try has gone this long without another.
const TIME_TO_REFUSE = 60_000;

/** Follows the quota violations among iCloud's events. */
export function watchRefusals(subscribe) {
  let refusal = null;
  subscribe(({ reason }) => {
    if (reason === 'quota_violation') refusal = { at: null, isRetried: false };
  });

  return {
    isStanding: () => refusal !== null,

    /** What a round should do about it: `rest` from repairs, `retry`, or with null, nothing. */
    step(now) {
      if (!refusal) return null;
      refusal.at ??= now;
      if (Math.abs(now - refusal.at) < TIME_TO_REFUSE) return refusal.isRetried ? null : 'rest';
      refusal = refusal.isRetried ? null : { at: now, isRetried: true };
      return refusal && 'retry';
    },
  };
}
