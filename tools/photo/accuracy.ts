import {sum} from '@wellness/core';
import {foodsNamed} from './dishNames';
import {
  countFound,
  countRight,
  describeError,
  describeShare,
  isLabel,
  mealOf,
  show,
  visibleFoods,
  type Analyse,
  type Reply,
} from './measures';
import type {Photo, PhotoSets} from './photoSets';

type Read<Row = unknown> = Row & Photo & {reply: Reply};

function showFor<Row extends Photo>(
  measure: string,
  rows: Row[],
  describe: (rows: Row[]) => string,
) {
  if (rows.length === 0) return;
  const heldOut = rows.filter(row => row.heldOut);
  const isPart = heldOut.length > 0 && heldOut.length < rows.length;
  show(
    measure,
    describe(rows) + (isPart ? `; held out: ${describe(heldOut)}` : ''),
  );
}

const showShare = <Row extends Photo>(
  measure: string,
  rows: Row[],
  holds: (row: Row) => unknown,
) =>
  showFor(measure, rows, some =>
    describeShare(some.filter(holds).length, some.length),
  );

function showSeeing(photos: Read<{foods: string}>[]) {
  const rows = photos.map(photo => {
    const foods = visibleFoods(photo.foods);
    const meal = mealOf(photo.reply);
    const [items = [], maybe = []] = [meal?.items, meal?.maybe].map(some =>
      some?.map(item => item.name),
    );
    const counts = {
      visible: foods.length,
      found: countFound(foods, items),
      withMaybe: countFound(foods, [...items, ...maybe]),
      items: items.length,
      right: countRight(foods, items),
    };
    return {...photo, counts};
  });
  for (const [measure, part, whole] of [
    ['Everyday photos: visible foods found', 'found', 'visible'],
    ['  with maybe', 'withMaybe', 'visible'],
    ['  items that are right', 'right', 'items'],
  ] as const) {
    showFor(measure, rows, some =>
      describeShare(
        sum(some.map(row => row.counts[part])),
        sum(some.map(row => row.counts[whole])),
      ),
    );
  }
}

/** A refused plate counts as an estimate of nothing. */
export function showCalories(sources: Record<string, Read<{kcal: number}>[]>) {
  for (const [source, plates] of Object.entries(sources)) {
    showFor(`Calorie error, ${source}`, plates, some =>
      describeError(
        some.map(plate => plate.kcal),
        some.map(plate => mealOf(plate.reply)?.kcal ?? 0),
      ),
    );
    showShare(
      '  the range holds the true calories',
      plates,
      ({kcal, reply}) => {
        const meal = mealOf(reply);
        return meal && meal.kcalLow <= kcal && kcal <= meal.kcalHigh;
      },
    );
    showShare('  its top is under 2.5 times its bottom', plates, ({reply}) => {
      const meal = mealOf(reply);
      return meal && meal.kcalHigh < 2.5 * meal.kcalLow;
    });
  }
}

function showDishes(photos: Read<{dish: string; arab: boolean}>[]) {
  const dishes = photos.map(photo => {
    const named = foodsNamed(photo.dish);
    const meal = mealOf(photo.reply);
    const offered = meal ? [meal.items[0]!, ...meal.alternatives] : [];
    const right = offered.slice(0, 4).map(({id}) => named.ids.includes(id));
    return {...photo, ...named, right, unsure: meal?.unsure};
  });
  for (const [kind, some] of Object.entries({
    'Arab dishes from new sources': dishes.filter(
      dish => dish.arab && dish.heldOut,
    ),
    'Arab dishes from the known sources': dishes.filter(
      dish => dish.arab && !dish.heldOut,
    ),
    'Other dishes': dishes.filter(dish => !dish.arab),
  })) {
    showShare(`${kind}: first`, some, dish => dish.right[0]);
    showShare('  in the first four', some, dish => dish.right.includes(true));
  }
  for (const unsure of [false, true]) {
    showShare(
      `Right dish first when ${unsure ? 'unsure' : 'sure'}`,
      dishes.filter(dish => dish.unsure === unsure),
      dish => dish.right[0],
    );
  }
  const unnamed = dishes
    .filter(dish => dish.bySearch)
    .map(({dish, ids}) => `${dish} (counted as ${ids[0] ?? 'wrong'})`);
  if (unnamed.length > 0)
    show(
      'Dishes that name no catalogue food',
      [...new Set(unnamed)].join(', '),
    );
}

export async function showAccuracy(
  sets: PhotoSets,
  analyse: Analyse,
  withHeldOut: boolean,
) {
  const replies = new Map<Photo, Read>();
  async function read<Row extends Photo>(rows: Row[]) {
    const wanted = rows.filter(row => withHeldOut || !row.heldOut);
    for (const row of wanted.filter(each => !replies.has(each)))
      replies.set(row, {...row, reply: await analyse(row.bytes())});
    return wanted.map(row => replies.get(row) as Read<Row>);
  }
  const unfitted = (set: string) =>
    sets.weighed.filter(row => row.set === set && row.split !== 'train');
  const staged = unfitted('nutritionverse');

  showSeeing(await read(sets.everyday));
  const phone = {
    'a food diary': await read(sets.everyday.filter(row => row.kcal > 0)),
    NutritionVerse: await read<Photo & {kcal: number}>(
      staged.length > 0
        ? staged
        : sets.weighedHere.filter(row => row.name.startsWith('nvr_')),
    ),
    'Menu-Match': await read(unfitted('menu-match')),
  };
  showCalories({
    'all phone photos': Object.values(phone).flat(),
    ...phone,
    'Nutrition5k’s test plates': await read(unfitted('n5k-overhead')),
    'weighed/n5k_*, fitted or not': await read(
      sets.weighed.length > 0
        ? []
        : sets.weighedHere.filter(row => row.name.startsWith('n5k_')),
    ),
  });
  showDishes(await read(sets.dishes));

  showShare(
    'Real meals refused',
    [...replies.values()],
    row => !mealOf(row.reply),
  );
  showShare(
    'Non-food refused',
    await read<Photo>(sets.notFood),
    row => !row.reply,
  );
  const others = [...replies.values()];
  showShare('Labels recognised', await read(sets.packs), row =>
    isLabel(row.reply),
  );
  showShare('  other photos taken for one', others, row => isLabel(row.reply));
}
