import {addDays, changeKey, monthOf} from '@wellness/core';
import fc from 'fast-check';
import {
  deletionOf,
  edited,
  meal,
  mood,
  water,
} from '../../../server/test/samples';
import {everyChange} from './testPhone';

const DAY_MS = 86_400_000;

/**
 * Drives the phones at random, on a bad network and with wrong clocks, then lets them
 * sync in peace. Returns what should stand, worked out apart from the merge rules.
 */
export async function simulate(phones: any[], operations: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), operations * 12);
  const below = (limit: number) => draws.pop()! % limit;
  const oneOf = options => options[below(options.length)];
  const expected = new Map();
  let count = 0;
  const fresh = () => ({
    id: `record-${count++}`,
    date: addDays('2027-02-10', -below(50)),
  });

  async function write(phone, draft) {
    await phone.save(draft);
    const key = changeKey(draft);
    const {change} =
      phone.diary.view.pages[monthOf(draft.record.date)].entries[key];
    const rival = expected.get(key);
    // Two edits of one version on slow clocks get the same stamp, and content decides.
    const rank = ({record}) =>
      `${record.updatedAt} ${record.id}" ${record.kcal},`;
    if (
      !rival ||
      change.deleted ||
      (!rival.deleted && rank(change) > rank(rival))
    )
      expected.set(key, change);
  }

  async function alter(phone, kinds, alteration) {
    const held = (await everyChange(phone.diary)).filter(
      ({kind, deleted}) => !deleted && kinds.includes(kind),
    );
    // Every phone picks among the same few records, so that they collide.
    const contested = held
      .sort((a, b) => a.record.id.localeCompare(b.record.id))
      .slice(0, 12);
    if (contested.length > 0) await write(phone, alteration(oneOf(contested)));
  }

  const editMeal = phone =>
    alter(phone, ['meal'], held => edited(held, {kcal: below(5000)}));
  const taps = [
    phone => write(phone, meal(fresh())),
    phone => write(phone, meal(fresh())),
    phone => write(phone, water(fresh())),
    phone => write(phone, mood({...fresh(), mood: 1 + below(5)})),
    editMeal,
    editMeal,
    phone => alter(phone, ['meal', 'water'], deletionOf),
  ];

  async function syncBadly(phone) {
    phone.loses = async () => {
      if (!phone.storage.full && below(4) === 0) await oneOf(taps)(phone);
      return oneOf(['request', 'reply', undefined, undefined, undefined]);
    };
    await phone.sync();
  }

  const mishaps = [
    phone => phone.restart(),
    phone => phone.spoilAccessToken(),
    phone => (phone.clockErrorMs = oneOf([0, -400, -1, 1, 400]) * DAY_MS),
    phone => {
      phone.storage.full = true;
      return oneOf([syncBadly, oneOf(taps)])(phone);
    },
  ];
  const mishap = phone => oneOf(mishaps)(phone);

  for (const phone of phones) {
    phone.now = () =>
      new Date(
        Date.parse('2027-02-10') + 1000 * count++ + (phone.clockErrorMs ?? 0),
      );
  }
  for (let done = 0; done < operations; done++) {
    const phone = oneOf(phones);
    try {
      await oneOf([...taps, syncBadly, syncBadly, syncBadly, mishap])(phone);
    } catch (error: any) {
      if (!/Timed out|disk is full/.test(error.message)) throw error;
    }
    phone.storage.full = false;
  }

  for (const phone of [...phones, ...phones]) {
    phone.loses = () => undefined;
    await phone.sync();
  }
  return [...expected.values()];
}
