import fc from 'fast-check';
import { isLocked, reduceLockState, type LockEvent, type LockState } from './lockMachine';

/** An event, or the milliseconds by which each clock moves. */
type Step = LockEvent | { wallMs: number; monotonicMs: number };

const propertyOptions = { seed: 1, numRuns: 500 };

/** The state before the first step and after each step. */
function runSteps(phase: LockState['phase'], steps: Step[]) {
  const states: LockState[] = [{ phase, backgroundedAt: null }];
  let now = { wallTime: 0, monotonicTime: 0 };
  for (const step of steps) {
    if (typeof step === 'string') states.push(reduceLockState(states.at(-1)!, step, now));
    else now = { wallTime: now.wallTime + step.wallMs, monotonicTime: now.monotonicTime + step.monotonicMs };
  }
  return states;
}

function getFinalPhase(phase: LockState['phase'], steps: Step[]) {
  return runSteps(phase, steps).at(-1)!.phase;
}

const twoMinutes = { wallMs: 120_000, monotonicMs: 120_000 };
const clockSteps = fc.record({
  wallMs: fc.integer({ min: -200_000, max: 200_000 }),
  monotonicMs: fc.nat(200_000),
});

function generateSteps(...events: LockEvent[]) {
  return fc.array<Step>(fc.oneof(fc.constantFrom(...events), clockSteps), { maxLength: 40, size: 'max' });
}

test.each([
  ['exactly 60 s', 'unlocked', { wallMs: 60_000, monotonicMs: 60_000 }],
  ['just over 60 s', 'prompting', { wallMs: 60_001, monotonicMs: 60_001 }],
  ['an hour asleep', 'prompting', { wallMs: 3_600_000, monotonicMs: 1000 }],
  ['the clock being set back', 'prompting', { wallMs: -5000, monotonicMs: 10_000 }],
  ['a small time correction', 'unlocked', { wallMs: 9500, monotonicMs: 10_000 }],
])('returning from the background after %s ends in phase %s', (_description, expectedPhase, elapsed) => {
  expect(getFinalPhase('unlocked', ['background', elapsed, 'active'])).toBe(expectedPhase);
});

test('time spent inactive does not lock', () => {
  expect(getFinalPhase('unlocked', ['inactive', twoMinutes, 'active'])).toBe('unlocked');
});

test("time spent on Android's passcode screen does not lock again", () => {
  expect(getFinalPhase('prompting', ['background', twoMinutes, 'authenticated', 'active'])).toBe('unlocked');
});

test('leaving the app just as it unlocks still locks it', () => {
  expect(getFinalPhase('prompting', ['background', 'authenticated', twoMinutes, 'active'])).toBe('prompting');
});

test('a prompt that the system could not show opens when the app is next active', () => {
  expect(getFinalPhase('prompting', ['promptDeferred', 'active'])).toBe('prompting');
});

test('nothing but authentication unlocks', () => {
  const steps = generateSteps(
    'active',
    'inactive',
    'background',
    'unlockRequested',
    'promptFailed',
    'promptDeferred',
  );
  fc.assert(
    fc.property(steps, (sequence) => runSteps('promptPending', sequence).every(isLocked)),
    propertyOptions,
  );
});

test('a lock prompts at most once by itself', () => {
  const property = fc.property(generateSteps('active', 'inactive', 'background', 'promptFailed'), (steps) => {
    const phases = runSteps('unlocked', steps).map(({ phase }) => phase);
    return phases.filter((phase, index) => phase === 'prompting' && phases[index - 1] !== phase).length <= 1;
  });
  fc.assert(property, propertyOptions);
});

test('after any history, more than 60 s in the background locks, whatever the wall clock shows', () => {
  const histories = generateSteps(
    'active',
    'inactive',
    'background',
    'authenticated',
    'unlockRequested',
    'promptFailed',
  );
  const property = fc.property(histories, clockSteps, (history, { wallMs }) => {
    const steps: Step[] = [...history, 'background', { wallMs, monotonicMs: 60_001 }, 'active'];
    return isLocked(runSteps('unlocked', steps).at(-1)!);
  });
  fc.assert(property, propertyOptions);
});

test('a disabled lock never locks', () => {
  const steps = generateSteps(
    'active',
    'inactive',
    'background',
    'unlockRequested',
    'promptFailed',
    'promptDeferred',
  );
  fc.assert(
    fc.property(steps, (sequence) => !runSteps('disabled', sequence).some(isLocked)),
    propertyOptions,
  );
});
