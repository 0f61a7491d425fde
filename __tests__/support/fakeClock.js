/** A device clock that is `skewMs` ahead of `Date.now()`, which Jest's fake timers control. */
export function createFakeClock(skewMs = 0) {
  return {
    now: () => Date.now() + skewMs,
    getSkew: () => skewMs,
    setSkew(nextSkewMs) {
      skewMs = nextSkewMs;
    },
  };
}
