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
import {readsAsMeal} from './readsAsMeal';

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
  /** The plate is the likelier reading, and comes before the lists. */
  isMeal: boolean;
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
    const matches = this.finder.search(text);
    const {foods, plate, unknown} = matches;
    const counted = plate.find(({stated}) => stated);
    if (plate.length === 0 || plate.length + unknown.length === 1) {
      const only = counted && this.offerFor(counted, counted);
      const rest = foods.filter(({id}) => id !== only?.food.id);
      const meal = {plate: only ? [only] : [], unknown: [], isMeal: !!only};
      return {...meal, ...this.listOf(rest, plate[0])};
    }

    const meal = this.wholeMeal(plate, unknown, chosen);
    if (!readsAsMeal(text, matches) || meal.plate.length === 0)
      return {...meal, isMeal: false, ...this.listOf(foods, counted)};
    // "Eggs and toast" and "Meatloaf, beef" are each also the name of one dish.
    const inDoubt =
      !counted &&
      (unknown.length > 0 ||
        text.includes(',') ||
        !plate.some(({id}) => id === foods[0]?.id));
    const others = inDoubt ? foods.map(food => this.offer(food)) : [];
    return {...meal, isMeal: true, others};
  }

  /** The server's foods that the phone does not have. */
  beyondPhone(foods: readonly Food[]): FoodOffer[] {
    return foods
      .filter(({id}) => !this.catalogue.entry(id))
      .map(food => this.offer(food));
  }

  private listOf(foods: readonly Food[], part: TypedFood | undefined) {
    const offers = foods.map(
      food => (part && this.offerFor(part, food)) ?? this.offer(food),
    );
    return {
      familiar: offers.filter(offer => offer.familiar),
      others: offers.filter(offer => !offer.familiar),
    };
  }

  private wholeMeal(
    parts: readonly TypedFood[],
    unknown: string[],
    chosen: ReadonlyMap<string, string>,
  ) {
    const meal = {
      plate: [] as FoodOffer[],
      unknown,
      familiar: [] as FoodOffer[],
    };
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
