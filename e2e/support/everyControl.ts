import { aCategory, aDecidedUrge, anUrge, type Contents } from '../../src/__fixtures__/records';
import { app as en } from '../../src/i18n/locales/en';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
/** After the first tap. An ignored tap does not prolong a gesture, so one gesture tries them all. */
const GAPS = [80, 200, 450];

export interface Control {
  name: string;
  role: string;
  /** The name of its radio group. */
  group?: string;
}

export interface Point {
  x: number;
  y: number;
}

/** What the walk needs of a browser or a phone. Time passes only in `wait`. */
export interface Hands {
  start(contents: Contents): Promise<void>;
  /** The screen or dialog in front. */
  read(): Promise<{ title: string; controls: Control[] }>;
  /** Everything that a tap could change: what is shown, in focus and stored. */
  state(): Promise<string>;
  /** Scrolls to the control, and gives its middle. */
  reach(control: Control): Promise<Point>;
  tapAt(point: Point): Promise<void>;
  fill(field: Control, text: string): Promise<void>;
  wait(ms: number): Promise<void>;
}

const SETTLE_MS = 700;
const STEPPER = /^(Previous|Next|Earlier|Later) (month|year)$/;
const WAY_OUT = /^(Back|Cancel|Close)$/;
/** These do something else once the fields beside them are filled in. */
const ENDS_A_FORM = /^(Save|Cancel|Preview|Delete everything)$/;
const TYPED: Record<string, string> = {
  Name: 'Desk',
  Price: '12',
  'Your list': 'Kettle $25',
  'Type DELETE to confirm': 'DELETE',
};

const CATEGORY_NAMES = Object.values(en.categories.suggested).join('|');
const VARYING = new RegExp(`[\\d.]+|\\b(Jan|Dec)\\w*|${TYPED.Name}|${CATEGORY_NAMES}`, 'g');

function someOfEverything(now: number): Contents {
  const clothes = aCategory('Clothes', now - 40 * DAY);
  const inClothes = { categoryId: clothes.id };
  return {
    categories: [clothes],
    urges: [
      anUrge(now - 5 * DAY, { ...inClothes, name: 'Boots' }),
      anUrge(now - 4 * DAY, { name: 'Lamp' }),
      anUrge(now - HOUR, { ...inClothes, name: 'Scarf' }),
      aDecidedUrge('kept', now - 2 * HOUR, { name: 'Rug' }),
      aDecidedUrge('bought', now - 35 * DAY, { ...inClothes, name: 'Hat' }),
    ],
  };
}

interface Step {
  /** The same for controls that differ only in a number, a month or a category's name. */
  key: string;
  control: Control;
  /** To fill in first. */
  fields: Control[];
}

async function stepsFromHere(hands: Hands): Promise<Step[]> {
  const { title, controls } = await hands.read();
  const fields = controls.filter(({ role, name }) => role === 'textbox' && name in TYPED);
  const steps = controls.flatMap((control): Step[] => {
    const name = control.group ? `one of ${control.group}` : control.name.split(',')[0];
    // Tabs, fields and radios are the same wherever they are shown.
    const place = control.role === 'button' ? title : control.role;
    const key = `${place}: ${name}`.replace(VARYING, '#');
    const filled = { key: `${key}, filled in`, control, fields };
    const isEnd = fields.length > 0 && ENDS_A_FORM.test(control.name);
    return [{ key, control, fields: [] }, ...(isEnd ? [filled] : [])];
  });
  // Ways out come last, so that a screen is finished in few visits.
  const leaves = ({ control }: Step) =>
    Number(WAY_OUT.test(control.name) || control.role === 'tab');
  return steps.sort((one, other) => leaves(one) - leaves(other));
}

/** Returns the gaps at which a further tap changed something. */
async function take(hands: Hands, { control, fields }: Step, gaps: number[] = []) {
  for (const field of fields) await hands.fill(field, TYPED[field.name]!);
  const point = await hands.reach(control);
  await hands.tapAt(point);
  const withEffect: number[] = [];
  for (const [index, gap] of gaps.entries()) {
    await hands.wait(gap - (gaps[index - 1] ?? 0));
    const before = await hands.state();
    await hands.tapAt(point);
    if ((await hands.state()) !== before) withEffect.push(gap);
  }
  await hands.wait(SETTLE_MS);
  return withEffect;
}

/** Further from the start than this, the walk starts again, so that no way grows long to replay. */
const LONGEST_WAY = 7;
const SETTINGS: Step = { key: '', control: { name: 'Settings', role: 'tab' }, fields: [] };

/**
 * Finds the app's controls by tapping them, and taps each again at every gap. Returns those tried,
 * and those where a further tap had an effect.
 */
export async function doubleTapEverything(hands: Hands, now: number) {
  const tried = new Set<string>();
  const secondEffects: string[] = [];

  async function walk(contents: Contents, way: Step[]): Promise<void> {
    /** The shortest known way from the start to each control that is still to be tried. */
    const waysTo = new Map<string, Step[]>();
    for (;;) {
      await hands.start(contents);
      for (const earlier of way) await take(hands, earlier);

      for (let isFirst = true; ; isFirst = false) {
        const untried = (await stepsFromHere(hands)).filter(({ key }) => !tried.has(key));
        for (const { key } of untried) {
          if (way.length < (waysTo.get(key)?.length ?? Infinity)) waysTo.set(key, way);
        }
        const [step] = untried;
        if (isFirst && !step) throw new Error(`The same taps no longer lead to the same place.`);
        if (!step || (!isFirst && way.length >= LONGEST_WAY)) break;

        const { name, role } = step.control;
        const gaps = await take(hands, step, role === 'switch' || STEPPER.test(name) ? [] : GAPS);
        if (gaps.length > 0) secondEffects.push(`${step.key}, at ${gaps.join(' and ')} ms`);
        tried.add(step.key);
        waysTo.delete(step.key);
        if (role !== 'textbox') way = [...way, step];
      }

      const [shortest] = [...waysTo.values()].sort((one, other) => one.length - other.length);
      if (!shortest) return;
      way = shortest;
    }
  }

  await walk({ ...someOfEverything(now), isPro: true }, []);
  await walk(someOfEverything(now), [SETTINGS]);
  return { tried: [...tried], secondEffects };
}

/** A walk that misses one of these has stopped short. */
export const LANDMARKS = [
  /: Let it go$/,
  /: Undo$/,
  /: Save, filled in$/,
  /: Discard$/,
  /: Delete everything, filled in$/,
  /: Buy$/,
];
