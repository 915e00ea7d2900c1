const MOST_KEPT = 5000;

/** Remembers answers, since each keystroke asks again about all the words before it. */
export class Memo<Value> {
  private readonly kept = new Map<string, Value>();

  get(key: string, work: () => Value): Value {
    let value = this.kept.get(key);
    if (value === undefined) {
      if (this.kept.size >= MOST_KEPT) this.kept.clear();
      this.kept.set(key, (value = work()));
    }
    return value;
  }
}
