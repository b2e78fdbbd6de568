export const pause = (duration: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, duration));

/** What `work` gives, or nothing if it takes longer than `limit`. It leaves no timer behind. */
export function within<Result>(limit: number, work: Promise<Result>): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), limit);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
