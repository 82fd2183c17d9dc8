import {screen} from '@testing-library/react-native';
import {installFakeClock} from '../../fakeClock';
import {runWalk} from './runWalk';

// Animation frames would take a third of the run time.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// To run another walk: WALK_SEED=7 npx jest test/app/randomWalk
const SEED = Number(process.env.WALK_SEED ?? 1);
const WALK_TIMEOUT_MS = 15 * 60 * 1000;

beforeEach(installFakeClock);
afterEach(() => jest.restoreAllMocks());

describe(`the random walk with seed ${SEED}`, () => {
  test(
    'keeps every invariant for at least 2,000 actions that reach every route and fault',
    async () => {
      const {coverage} = await runWalk({
        seed: SEED,
        minStepCount: 2000,
        maxStepCount: 5000,
      });

      expect(coverage.hitCounts).toHaveProperty(['route Home']);
      expect(coverage.listUnreachedTargets()).toEqual([]);
    },
    WALK_TIMEOUT_MS,
  );

  test('repeats the same actions', async () => {
    const firstWalk = await runWalk({seed: SEED, minStepCount: 60});
    await screen.unmountAsync();
    const secondWalk = await runWalk({seed: SEED, minStepCount: 60});

    expect(secondWalk.log).toEqual(firstWalk.log);
  });
});
