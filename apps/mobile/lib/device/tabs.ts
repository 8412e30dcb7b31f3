/** Runs `work` in one browser tab at a time. A phone has no other tab, and a page on plain HTTP no locks. */
export const acrossTabs = async <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
  globalThis.navigator?.locks ? navigator.locks.request(`fpt.${name}`, work) : work();
