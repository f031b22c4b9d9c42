/** @param {import('../../../types/formats').LineProblem} problem */
export function describeProblem(t, { reason, detail }) {
  return t(`rules.problems.${reason}`, { detail });
}
