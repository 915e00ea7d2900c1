const LEAST_SHARE_OF_BEST = 0.5;

/** One query's scores by food number, where 1 is perfect and 0 is no match. */
export class Scores {
  private readonly values: Float64Array;
  private scored: number[] = [];

  constructor(foodCount: number) {
    this.values = new Float64Array(foodCount);
  }

  of(food: number): number {
    return this.values[food]!;
  }

  raise(food: number, score: number) {
    if (!(score > this.of(food))) return;
    if (this.of(food) === 0) this.scored.push(food);
    this.values[food] = score;
  }

  clear() {
    for (const food of this.scored) this.values[food] = 0;
    this.scored = [];
  }

  /** Food numbers, best first. A tie goes to the earlier food, which is the plainer. */
  best(limit: number): number[] {
    const {values} = this;
    const ranked: number[] = [];
    for (const food of this.scored) {
      let place = ranked.length;
      for (; place > 0; place--) {
        const above = ranked[place - 1]!;
        if ((values[above]! - values[food]! || food - above) > 0) break;
        if (place < limit) ranked[place] = above;
      }
      if (place < limit) ranked[place] = food;
    }
    return ranked.filter(
      food => this.of(food) >= this.of(ranked[0]!) * LEAST_SHARE_OF_BEST,
    );
  }
}
