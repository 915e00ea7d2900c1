import {addDays, changeKey, profileOn, weighInOn} from '@wellness/core';
import fc from 'fast-check';
import {
  deletionOf,
  edited,
  meal,
  mood,
  water,
} from '../../../server/test/samples';
import {bringBack, hideRecords} from '../../src/diary/removals';
import {unsentCount} from '../../src/diary/sync';
import {movedTo} from '../../src/diary/writes';
import {wait} from './testPhone';

const DAY_MS = 86_400_000;
const EATEN = ['kcal', 'proteinG', 'carbsG', 'fatG', 'grams'];

/**
 * Drives the phones at random, on a bad network and with wrong clocks, then lets them sync
 * in peace. Returns what was meant, by key: each field as it was last set, or null once deleted.
 */
export async function simulate(phones: any[], operations: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), operations * 12);
  const below = (limit: number) => draws.pop()! % limit;
  const oneOf = options => options[below(options.length)];
  const meant = new Map<string, object | null>();
  let count = 0;
  const anyDay = (days: number) => addDays('2027-02-10', -below(days));
  const fresh = () => ({id: `record-${count++}`, date: anyDay(50)});
  const otherThan = (now, options) => oneOf(options.filter(one => one !== now));

  function note(draft, {id, updatedAt, ...fields}: any) {
    const key = changeKey(draft);
    if (meant.get(key) !== null)
      meant.set(key, draft.deleted ? null : {...meant.get(key), ...fields});
  }

  async function write(phone, draft, fields = draft.record) {
    wait(10);
    const whole = await phone.save(draft);
    const {weightKg, weighed, ...others} = whole?.record ?? fields;
    note(draft, others);
    if (weighed || draft.kind === 'weighIn') {
      note({...draft, kind: 'weighIn'}, {weightKg});
      note({...draft, kind: 'profile'}, {weightKg, weighed: true});
    }
  }

  const heldBy = async (phone, ...kinds) =>
    (await phone.held())
      .filter(({kind, deleted}) => !deleted && kinds.includes(kind))
      .sort((a, b) => changeKey(a).localeCompare(changeKey(b)));

  // Every phone picks among the same few records, so that they collide.
  const toOneOf = (kinds, act) => async phone => {
    const contested = (await heldBy(phone, ...kinds)).slice(0, 8);
    if (contested.length > 0) await act(phone, oneOf(contested));
  };

  const editMeal = toOneOf(['meal'], (phone, held) => {
    const figure = 1 + (count++ % 4990) / 10;
    const fields = oneOf([
      {name: `Dish ${count}`},
      {mealType: otherThan(held.record.mealType, ['lunch', 'dinner', 'snack'])},
      Object.fromEntries(EATEN.map(field => [field, figure])),
    ]);
    return write(phone, edited(held, fields), fields);
  });

  const moveMeal = toOneOf(['meal'], async (phone, held) => {
    const drafts = movedTo(addDays(held.record.date, -1), held);
    const keys = (await phone.held()).map(changeKey);
    if (!phone.diary || keys.includes(changeKey(drafts[1]))) return;
    wait(10);
    await phone.save(...drafts);
    for (const draft of drafts) note(draft, draft.record);
  });

  const deleteAndUndo = toOneOf(['meal', 'water'], async (phone, held) => {
    if (!phone.diary) return;
    await hideRecords(phone.diary, [held], phone.now());
    await syncBadly(phone, []).finally(() => bringBack(phone.diary, [held]));
  });

  async function setMood(phone) {
    const date = anyDay(5);
    const held = (await heldBy(phone, 'mood')).find(
      one => one.record.date === date,
    );
    const options = phone.diary && held ? [1, 2, 3, null] : [1, 2, 3];
    await write(
      phone,
      mood({date, mood: otherThan(held?.record.mood, options)}),
    );
  }

  async function editProfile(phone) {
    const date = anyDay(20);
    const versions = (await heldBy(phone, 'profile')).map(one => one.record);
    const shown: any = profileOn(versions, date);
    const from = {
      ...shown,
      date,
      weighed: shown.weighed && shown.date === date,
    };
    const weightKg = 60 + (count++ % 400) / 10;
    const fields = oneOf([
      {stepGoal: 1000 + count},
      {cupMl: otherThan(shown.cupMl, [200, 250, 330])},
      {weightKg, weighed: true},
    ]);
    await (phone.diary && fields.weighed
      ? write(phone, {kind: 'weighIn', record: weighInOn(date, weightKg)})
      : write(
          phone,
          {kind: 'profile', record: {...from, ...fields}, from},
          fields,
        ));
  }

  const taps = [
    phone => write(phone, meal(fresh())),
    phone => write(phone, meal(fresh())),
    phone => write(phone, water(fresh())),
    setMood,
    editMeal,
    editMeal,
    editMeal,
    moveMeal,
    editProfile,
    toOneOf(['meal', 'water'], (phone, held) => write(phone, deletionOf(held))),
  ];

  async function syncBadly(phone, meanwhile = taps) {
    phone.loses = async () => {
      if (!phone.storage.full && below(4) === 0)
        await oneOf(meanwhile)?.(phone);
      return oneOf(['request', 'reply', undefined, undefined, undefined]);
    };
    await phone.sync();
  }

  const mishaps = [
    phone => phone.restart(),
    phone => phone.spoilAccessToken(),
    phone => {
      // Nothing can tell when an edit was made if the clock is changed before it is sent.
      if (unsentCount(phone.diary.view.head) === 0)
        phone.clockErrorMs = oneOf([0, -400, 0.007, 3653]) * DAY_MS;
    },
    phone => {
      phone.storage.full = true;
      return oneOf([syncBadly, oneOf(taps)])(phone);
    },
  ];
  const mishap = phone => phone.diary && oneOf(mishaps)(phone);

  phones[0].clockErrorMs = 3653 * DAY_MS;
  for (let done = 0; done < operations; done++) {
    const phone = oneOf(phones);
    try {
      await oneOf([
        ...taps,
        ...Array(4).fill(syncBadly),
        deleteAndUndo,
        mishap,
      ])(phone);
    } catch (error: any) {
      if (!/Timed out|disk is full/.test(error.message)) throw error;
    }
    phone.storage.full = false;
  }

  for (const phone of [...phones, ...phones]) {
    phone.loses = () => undefined;
    await phone.sync();
  }
  return meant;
}
