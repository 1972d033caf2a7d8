import { migrate } from '../../../backend/db/migrate';
import { connectSqlite } from '../../../backend/db/sqlite';
import { SABOTAGES, type Sabotage } from './__fixtures__/simulation/sabotage';
import { World } from './__fixtures__/simulation/world';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
/** Enough to meet every kind of trouble. */
const USUAL_SEEDS = 200;
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? USUAL_SEEDS);
const MOST_SEEDS_TO_CATCH = 300;
const MS_PER_SEED = 3_000;

const TROUBLES = [
  '401s',
  '409s',
  'account changes',
  'changes lost to a change',
  'changes lost to a deletion',
  'crashes',
  'deleted accounts',
  'late requests',
  'lost answers',
  'lost phones',
  'lost requests',
  'offline spells',
  'pages',
  'plain pushes',
  'questions about unsent records',
  'refused writes',
  'restores',
  'warnings on Home: overdue',
  'warnings on Home: restoreUnfinished',
  'wipes',
];

// Always SQLite, which answers without I/O and so keeps a run the same every time.
const db = connectSqlite(':memory:');

beforeAll(async () => {
  await migrate(db);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});
afterAll(() => db.destroy());

async function play(seed: number, sabotage?: Sabotage, favoured?: string[]) {
  const world = new World(db, seed, sabotage);
  const fouls = await world.play(favoured);
  jest.clearAllTimers();
  await db.deleteFrom('accounts').execute();
  return { fouls, events: world.events, log: world.log };
}

test(
  `three devices agree, and lose, revive and misplace nothing, in ${SEEDS} seeded runs`,
  async () => {
    const failures = [];
    const met = new Set<string>();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed += 1) {
      const { fouls, events, log } = await play(seed);
      for (const event of events.keys()) met.add(event);
      if (fouls.length > 0) failures.push({ seed, ...fouls[0], ...(SEEDS === 1 && { log }) });
    }
    expect(SEEDS).toBeGreaterThan(0);
    expect(failures).toEqual([]);
    if (SEEDS >= USUAL_SEEDS) expect([...met].sort()).toEqual(TROUBLES);
  },
  SEEDS * MS_PER_SEED
);

test('a seed plays out the same way every time', async () => {
  expect(await play(7)).toEqual(await play(7));
});

test.each(SABOTAGES.map(([rule, foul, ...setUp]) => [rule, foul, setUp] as const))(
  'without the rule that %s, it reports that %s',
  async (_rule, foul, setUp) => {
    const found = new Set<string>();
    for (let seed = 1; seed <= MOST_SEEDS_TO_CATCH && !found.has(foul); seed += 1) {
      for (const each of (await play(seed, ...setUp)).fouls) found.add(each.foul);
    }
    expect([...found]).toContain(foul);
  },
  MOST_SEEDS_TO_CATCH * MS_PER_SEED
);
