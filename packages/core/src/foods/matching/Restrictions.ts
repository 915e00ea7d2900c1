import type {CatalogueFood} from '../catalogueData';
import type {Names} from './Names';
import {withoutArticle} from './spelling';

const bare = (word: string) => withoutArticle(word).replace(/s$/, '');

/** Pork and alcohol, which appear only when they are asked for by name. */
export class Restrictions {
  private readonly foods = new Set<number>();
  private readonly words: Set<string>;

  constructor(
    foods: CatalogueFood[],
    private readonly names: Names,
    words: Set<string>,
  ) {
    this.words = new Set([...words].map(bare));
    // Both names must say so: beef bacon and root beer are neither.
    const named = new Set(
      [...words]
        .flatMap(word => names.uses.get(word) ?? [])
        .filter(({food}) =>
          names.ofFood[food]!.every(
            name => name.isAlias || this.areIn(name.words),
          ),
        )
        .map(({food}) => foods[food]!.id),
    );
    foods.forEach(({id, recipe}, food) => {
      if (named.has(id) || recipe?.parts.some(part => named.has(part.id)))
        this.foods.add(food);
    });
  }

  /** "Bacon" asks for bacon, unless the best match shows that it was beef bacon. */
  allowed(ranked: number[], words: string[]): number[] {
    if (!ranked.some(food => this.foods.has(food))) return ranked;
    const said = words.map(bare).filter(word => this.words.has(word));
    const isNamed = (food: number) =>
      this.names.ofFood[food]!.some(name =>
        name.words.some(word => said.includes(bare(word))),
      );
    const [best] = ranked;
    const asks =
      said.length > 0 &&
      best !== undefined &&
      (this.foods.has(best) || !isNamed(best));
    const spelt = this.names.spelt(words).map(name => name.food);
    return ranked.filter(
      food =>
        !this.foods.has(food) ||
        spelt.includes(food) ||
        (asks && isNamed(food)),
    );
  }

  private areIn(words: string[]): boolean {
    return words.some(word => this.words.has(bare(word)));
  }
}
