import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceCondition, type Condition } from './Condition';
import type { Finding } from './Finding';

const context = { observationStart: new Date(0), isInMaintenance: false };
const levelsArbitrary = fc.array(
  fc.constantFrom<Finding['level']>('warning', 'critical', 'critical', 'unknown', null),
  {
    minLength: 1,
    maxLength: 30,
  },
);

/** One finding a minute, with a delay of two minutes. */
function buildFindings(levels: Finding['level'][]): Finding[] {
  return levels.map((level, minute) => ({
    cause: 'cpu',
    subject: '',
    level,
    observedAt: new Date(minute * 60_000).toISOString(),
    delayMs: 120_000,
    title: '',
    detail: '',
  }));
}

function assertForEachStep(
  assertStep: (step: {
    previous?: Condition;
    next?: Condition;
    finding: Finding;
    lastThree: Finding['level'][];
  }) => void,
  isInMaintenance = false,
) {
  const property = fc.property(levelsArbitrary, (levels) => {
    let previous: Condition | undefined;
    buildFindings(levels).forEach((finding, index) => {
      const next = advanceCondition(previous, finding, { ...context, isInMaintenance });
      assertStep({ previous, next, finding, lastThree: levels.slice(0, index + 1).slice(-3) });
      previous = next;
    });
  });
  fc.assert(property, { seed: 1 });
}

test('a cause begins to alert exactly when it has been present for the whole delay', () => {
  assertForEachStep(({ previous, next, lastThree }) => {
    const presentCount = lastThree.filter((level) => level === 'warning' || level === 'critical').length;
    if (!previous?.level) expect(Boolean(next?.level)).toBe(presentCount === 3);
  });
});

test('a cause turns critical exactly when it has been critical for the whole delay', () => {
  assertForEachStep(({ previous, next, lastThree }) => {
    const criticalCount = lastThree.filter((level) => level === 'critical').length;
    if (previous?.level !== 'critical') expect(next?.level === 'critical').toBe(criticalCount === 3);
  });
});

test('an unknown finding never changes the level', () => {
  assertForEachStep(({ previous, next, finding }) => {
    if (finding.level === 'unknown') expect(next?.level ?? null).toBe(previous?.level ?? null);
  });
});

test('repeating a finding changes nothing', () => {
  assertForEachStep(({ next, finding }) => expect(advanceCondition(next, finding, context)).toEqual(next));
});

test('no cause alerts during maintenance', () => {
  assertForEachStep(({ next }) => expect(next?.level ?? null).toBeNull(), true);
});
