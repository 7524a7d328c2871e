/**
 * `mode` is 'answer', 'timeout' (never settles) or 'fail', and can be reassigned. An answer is
 * `orderIds(scoredIds)`: reversed by default, so that it differs from the fallback.
 */
export function createFakeReranker(mode = 'answer', orderIds = (ids) => ids.toReversed()) {
  return {
    mode,
    calls: [],
    async rank(topTags, candidates) {
      this.calls.push({ topTags, candidates });
      if (this.mode === 'fail') throw new Error('The fake Reranker is set to fail');
      if (this.mode === 'timeout') return new Promise(() => {});
      return orderIds(candidates.map(({ id }) => id));
    },
  };
}
