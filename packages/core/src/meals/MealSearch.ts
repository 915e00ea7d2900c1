import {addDays} from '../days';
import {
  GRAMS,
  gramsOf,
  type Food,
  type FoodCatalogue,
  type FoodFinder,
  type TypedFood,
} from '../foods';
import type {Meal, Serving} from '../records';
import {
  familiarFoods,
  RECENT_MEAL_DAYS,
  type Eater,
  type FamiliarFood,
} from './familiarFoods';
import {loggedServing} from './loggedFood';
import {presetServing, type Picked, type PickedFood} from './picked';

const OTHERS_FOR_A_PART = 2;

/** A food as search shows it. */
export interface FoodOffer {
  food: Food;
  familiar?: FamiliarFood;
  picked: Picked;
  /** What the meal form will open with. */
  serving: Serving;
  /** The words of a typed meal that it stands for. */
  part?: string;
}

export interface MealMatches {
  /** Empty unless the text is more than one food's name. */
  plate: FoodOffer[];
  unknown: string[];
  /** Own and recent foods. Beside a meal of several parts, those that could take a part's place. */
  familiar: FoodOffer[];
  others: FoodOffer[];
}

/** Search and typed meals for one person, whose own foods and habits come first. */
export class MealSearch {
  private readonly familiar: Map<string, FamiliarFood>;
  private readonly recentMeals: Meal[];
  private readonly finder: FoodFinder;
  private readonly familiarByPart = new Map<string, Food[]>();

  constructor(
    private readonly catalogue: FoodCatalogue,
    eater: Eater & {region?: string},
  ) {
    const since = addDays(eater.today, -RECENT_MEAL_DAYS);
    this.recentMeals = eater.meals.filter(({date}) => date >= since);
    this.familiar = familiarFoods(eater, catalogue);
    const foodsThat = (qualify: (each: FamiliarFood) => unknown) =>
      [...this.familiar.values()].filter(qualify).map(({food}) => food);
    this.finder = catalogue.finder({
      locale: eater.locale,
      region: eater.region,
      own: foodsThat(({kind}) => kind !== 'catalogue'),
      recent: foodsThat(({last}) => last && last.date >= since),
    });
  }

  /** What to offer before anything is typed. */
  latest(most: number): FoodOffer[] {
    return [...this.familiar.values()]
      .slice(0, most)
      .map(({food}) => this.offer(food));
  }

  /** `chosen` has the id of a food for each part of the meal that the user has swapped. */
  find(text: string, chosen = new Map<string, string>()): MealMatches {
    const {foods, plate, unknown} = this.finder.search(text);
    const [only] = plate;
    if (only && plate.length + unknown.length > 1) {
      // "Rice, white, cooked" has parts too, and is one food's name.
      const mayBeOneName =
        unknown.length > 0 || !plate.some(({id}) => id === foods[0]?.id);
      const others = mayBeOneName ? foods.map(food => this.offer(food)) : [];
      return {...this.wholeMeal(plate, unknown, chosen), others};
    }

    const named = only && this.offerFor(only, only);
    const offers = foods.map(
      food => (only && this.offerFor(only, food)) ?? this.offer(food),
    );
    const counted = named && only.stated ? [named] : [];
    const rest = offers.filter(({food}) => food.id !== counted[0]?.food.id);
    return {
      plate: counted,
      unknown: [],
      familiar: rest.filter(offer => offer.familiar),
      others: rest.filter(offer => !offer.familiar),
    };
  }

  /** The server's foods that the phone does not have. */
  beyondPhone(foods: readonly Food[]): FoodOffer[] {
    return foods
      .filter(({id}) => !this.catalogue.entry(id))
      .map(food => this.offer(food));
  }

  private wholeMeal(
    parts: readonly TypedFood[],
    unknown: string[],
    chosen: ReadonlyMap<string, string>,
  ): MealMatches {
    const meal: MealMatches = {plate: [], unknown, familiar: [], others: []};
    for (const part of parts) {
      const rivals = this.familiarNamed(part.typed)
        .filter(({id}) => id !== part.id)
        .slice(0, OTHERS_FOR_A_PART);
      const offers = [part, ...rivals].flatMap(food => {
        const offer = this.offerFor(part, food);
        return offer ? {...offer, part: part.typed} : [];
      });
      const offerOf = (id?: string) => offers.find(({food}) => food.id === id);
      const taken = offerOf(chosen.get(part.typed)) ?? offerOf(part.id);
      if (taken) meal.plate.push(taken);
      else meal.unknown = [...meal.unknown, part.typed];
      meal.familiar.push(...offers.filter(offer => offer !== taken));
    }
    return meal;
  }

  /** Remembered, since a keystroke changes only one part of the line. */
  private familiarNamed(words: string): Food[] {
    const foods =
      this.familiarByPart.get(words) ??
      this.finder.search(words).foods.filter(({id}) => this.familiar.has(id));
    this.familiarByPart.set(words, foods);
    return foods;
  }

  /** `food` at the amount that was typed for `part`. Null if it cannot be measured so. */
  private offerFor(part: TypedFood, food: Food): FoodOffer | null {
    const {amount, grams, stated, typed, ...named} = part;
    const wanted = food.id === part.id ? named : food;
    if (!stated) return this.offer(wanted);
    const weight = gramsOf(wanted, amount);
    const measured = weight
      ? {amount, grams: weight}
      : {amount: {count: grams, unit: GRAMS}, grams};
    const logged = this.loggedAs(food);
    const picked = logged
      ? loggedServing(logged, measured)
      : {...wanted, amount: measured.amount};
    return picked && this.offer(wanted, picked);
  }

  private loggedAs({id}: Food): Meal | undefined {
    const familiar = this.familiar.get(id);
    return familiar?.kind === 'logged' ? familiar.last : undefined;
  }

  private offer(
    food: PickedFood,
    picked: Picked = this.loggedAs(food) ?? food,
  ): FoodOffer {
    const serving = presetServing(picked, this.recentMeals, this.catalogue);
    return {food, familiar: this.familiar.get(food.id), picked, serving};
  }
}
