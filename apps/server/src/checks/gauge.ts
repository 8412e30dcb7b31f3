/** Counts work under way, so that whoever starts more can wait for room. */
export function createGauge() {
  let level = 0;
  let wakers: (() => void)[] = [];

  return {
    /** `work` must not reject. */
    track<Result>(work: Promise<Result>): Promise<Result> {
      level += 1;
      return work.finally(() => {
        level -= 1;
        for (const wake of wakers) wake();
        wakers = [];
      });
    },
    async below(limit: number): Promise<void> {
      while (level >= limit) await new Promise<void>((wake) => wakers.push(wake));
    },
  };
}
