import type {Locale} from '../account';
import {roundTo, type Digits} from '../numbers';
import {brandedFoods} from './branded';
import type {
  CatalogueData,
  CatalogueFood,
  Unit,
  UnitWeight,
} from './catalogueData';
import type {CookedAs} from './cooking';
import {describeCooking, type CookingOffer} from './cookingOffer';
import type {Food, Portion, WeighedFood} from './food';
import {FoodFinder, type Searcher} from './FoodFinder';
import {variationOf} from './homeCooking';
import {householdPortions} from './household';
import {groupBy} from './matching/groupBy';
import {Matcher} from './matching/Matcher';
import {Memo} from './matching/Memo';
import {cuisineOf} from './regions';
import {Lexicon} from './typed/Lexicon';
import {nameIn, unitOf} from './units';

export class FoodCatalogue {
  private readonly foods: Map<string, CatalogueFood>;
  private readonly units: Map<string, Unit>;
  private readonly portions: Record<Locale, Memo<Portion[]>> = {
    en: new Memo(),
    ar: new Memo(),
  };
  private byMark?: Map<string, CatalogueFood[]>;
  private built?: Matcher;
  readonly lexicon: Lexicon;

  constructor(private readonly data: CatalogueData) {
    this.foods = new Map(data.foods.map(food => [food.id, food]));
    for (const food of data.brands.flatMap(brand =>
      brandedFoods(brand, this.foods),
    ))
      this.foods.set(food.id, food);
    this.lexicon = new Lexicon(data.units);
    this.units = new Map(data.units.map(unit => [unit.id, unit]));
  }

  /** Built for the first search: opening a saved meal needs none. */
  get matcher(): Matcher {
    return (this.built ??= new Matcher(this.data, id => this.entry(id)));
  }

  finder(searcher: Searcher): FoodFinder {
    return new FoodFinder(this, searcher);
  }

  /** A food in both languages. */
  entry(id: string): CatalogueFood | undefined {
    return this.foods.get(id);
  }

  food(id: string, locale: Locale): Food | undefined {
    const food = this.entry(id);
    return food && this.present(food, locale);
  }

  /** For a meal that was saved without its food's id: by its name in either language, or else by USDA's id. */
  idNamed(name: string, fdcId?: number | null): string | undefined {
    this.byMark ??= groupBy(this.data.foods, food => [
      food.nameEn,
      food.nameAr,
      `#${food.fdcId}`,
    ]);
    return (this.byMark.get(name) ?? this.byMark.get(`#${fdcId ?? ''}`))?.[0]
      ?.id;
  }

  loggedAs(
    {name, fdcId}: {name: string; fdcId?: number | null},
    locale: Locale,
  ): Food | undefined {
    return this.food(this.idNamed(name, fdcId) ?? '', locale);
  }

  present(food: CatalogueFood, locale: Locale): Food {
    return {
      id: food.id,
      name: nameIn(food, locale),
      fdcId: food.fdcId,
      per100g: food.per100g,
      ...(food.brand && {approximates: nameIn(food.brand, locale)}),
      portions: this.portions[locale].get(food.id, () =>
        householdPortions(food).map(portion =>
          this.namePortion(portion, locale),
        ),
      ),
    };
  }

  namePortion({unit, grams}: UnitWeight, locale: Locale): Portion {
    return {
      unit,
      name: nameIn(this.units.get(unit) ?? unitOf(unit), locale),
      grams,
    };
  }

  /** What one of our recipes is made of. Undefined for any other food. */
  ingredients(
    id: string,
    locale: Locale,
    cooked?: CookedAs,
  ): {parts: WeighedFood[]; cookedGrams: number} | undefined {
    const food = this.entry(id);
    if (!food?.recipe) return undefined;
    const varied =
      cooked &&
      this.variation(food, cooked.servingGrams)?.recipe(cooked.cooking);
    const {parts, cookedGrams} = varied ?? food.recipe;
    return {
      cookedGrams: roundTo(cookedGrams, 1),
      parts: parts.map((part, place) => ({
        ...this.present(this.foods.get(part.id)!, locale),
        // An ingredient that is itself a recipe has more or less oil too.
        ...(varied && {per100g: varied.parts[place]!.per100g}),
        grams: roundTo(part.grams, 1),
      })),
    };
  }

  /** Spoons are counted in `servingGrams`: the amount of a dish that was eaten, or one glass of a drink. */
  cookingChoices(
    id: string,
    locale: Locale,
    digits: Digits,
    servingGrams?: number,
  ): CookingOffer | undefined {
    const food = this.entry(id);
    const variation = food && this.variation(food, servingGrams);
    return (
      variation &&
      describeCooking(food, this.partsOf(food), variation, locale, digits)
    );
  }

  variation(food: CatalogueFood, servingGrams?: number) {
    return variationOf(food, servingGrams || food.portions[0]!.grams, id =>
      this.foods.get(id)!,
    );
  }

  /** Whether a dish belongs to the cooking of a two-letter country. */
  isLocal(id: string, country: string): boolean {
    const region = this.entry(id)?.region;
    const cuisine = cuisineOf(country);
    return (
      cuisine !== undefined && (region === cuisine || region === 'pan-arab')
    );
  }

  private partsOf({recipe}: CatalogueFood) {
    return (recipe?.parts ?? []).map(({id, grams}) => ({
      food: this.foods.get(id)!,
      grams,
    }));
  }
}
