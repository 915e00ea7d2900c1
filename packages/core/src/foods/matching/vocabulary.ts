import {distance} from 'fastest-levenshtein';
import {groupBy} from './groupBy';
import {Memo} from './Memo';
import {consonants, pronounce} from './sound';
import {isArabic} from '../names';
import {SHORTEST_MISSPELT, Slips} from './Slips';
import {stem} from './spelling';

/** Known words that a typed word may mean, each with a confidence up to 1, surest first. */
export type Readings = Map<string, number>;

/** A search may offer what a word resembles, or what its last word begins. A typed meal may not guess. */
type Leeway = 'strict' | 'loose' | 'unfinished';

const CONFIDENCE = {
  synonym: 0.97,
  inflected: 0.94,
  joinedParticle: 0.9,
  unfinished: 0.7,
  sameSound: 0.8,
  chatSpelling: 0.92,
  misspelt: 0.9,
  misspeltOrUnfinished: 0.75,
  otherAccent: 0.6,
};
/** "And", "with", and "with the" as it is spoken. */
const JOINED_PARTICLES = ['و', 'ب', 'بل'];
const HAS_CHAT_DIGIT = /[a-z][2357]|[2357][a-z]/;
const SHORTEST_IN_OTHER_ACCENT = 6;
const LIKENESS = {least: 0.5, same: 0.8};

/** The shorter a word, the likelier that its neighbour in spelling is another word altogether. */
const leastSure = ({length}: string) =>
  length >= 7 ? 0.74 : length >= 5 ? 0.8 : 0.84;

const likeness = (a: string, b: string, edits = distance(a, b)) =>
  1 - edits / Math.max(a.length, b.length);

export class Vocabulary {
  private readonly words: Set<string>;
  private readonly synonyms: Map<string, string[][]>;
  private readonly byStem: Map<string, string[]>;
  private readonly byBeginning: Map<string, string[]>;
  private readonly bySound: Map<string, string[]>;
  private readonly soundsByConsonants: Map<string, string[]>;
  private readonly slips = new Slips(() => this.words);
  private readonly soundSlips = new Slips(() => this.bySound.keys());
  private readonly remembered: Record<Leeway, Memo<Readings>> = {
    strict: new Memo(),
    loose: new Memo(),
    unfinished: new Memo(),
  };

  constructor(
    private readonly uses: Map<string, unknown[]>,
    synonymSets: string[][],
  ) {
    this.words = new Set([...uses.keys(), ...synonymSets.flat()]);
    this.synonyms = groupBy(synonymSets, set => set);
    this.byStem = groupBy(this.words, word => [stem(word)]);
    this.byBeginning = groupBy(this.words, word =>
      word.length > 1 ? [word[0]!, word.slice(0, 2)] : [],
    );
    this.bySound = groupBy(this.words, word => [pronounce(word)]);
    this.soundsByConsonants = groupBy(this.bySound.keys(), sound => [
      consonants(sound),
    ]);
  }

  lists(word: string): boolean {
    return this.words.has(word);
  }

  hasSynonyms(word: string): boolean {
    return this.synonyms.has(word);
  }

  /** Whether a known word starts so. */
  begins(typed: string): boolean {
    return this.lists(typed) || this.completions(typed).length > 0;
  }

  knows(word: string): boolean {
    return this.byStem.has(stem(word));
  }

  hasLikelyReading(word: string): boolean {
    return (
      Math.max(...this.read(word, 'unfinished').values()) >=
      CONFIDENCE.unfinished
    );
  }

  read(typed: string, leeway: Leeway): Readings {
    return this.remembered[leeway].get(typed, () => {
      const least = leeway === 'strict' ? leastSure(typed) : 0;
      const guesses = this.guess(typed, leeway);
      if (guesses.size === 0) return guesses;
      return new Map(
        [...guesses]
          .filter(([, confidence]) => confidence >= least)
          .sort((a, b) => b[1] - a[1]),
      );
    });
  }

  private completions(typed: string): string[] {
    return (this.byBeginning.get(typed.slice(0, 2)) ?? []).filter(
      word => word !== typed && word.startsWith(typed),
    );
  }

  private guess(typed: string, leeway: Leeway): Readings {
    const readings: Readings = new Map();
    this.addInflections(readings, typed, 1);
    const known = readings.size > 0;
    for (const particle of JOINED_PARTICLES) {
      const rest = typed.slice(particle.length);
      if (typed.startsWith(particle) && rest.length >= (known ? 3 : 2)) {
        this.addInflections(readings, rest, CONFIDENCE.joinedParticle);
        if (!known)
          this.addSameSounds(readings, rest, CONFIDENCE.joinedParticle);
      }
    }
    if (!known && HAS_CHAT_DIGIT.test(typed))
      this.addArabicSpellings(readings, typed);
    const isShort =
      typed.length < SHORTEST_MISSPELT + (leeway === 'strict' ? 2 : 0);
    if (leeway === 'unfinished' || (leeway === 'loose' && !known && !isShort)) {
      this.addCompletions(readings, typed, known);
    }
    if (isShort) return readings;
    if (known) this.addSameSounds(readings, typed, 1);
    else this.addCorrections(readings, typed);
    if (readings.size === 0) this.addOtherAccents(readings, typed);
    return readings;
  }

  private add(readings: Readings, word: string, confidence: number) {
    const raise = (each: string, to: number) => {
      if (to > (readings.get(each) ?? 0)) readings.set(each, to);
    };
    raise(word, confidence);
    for (const set of this.synonyms.get(word) ?? []) {
      for (const synonym of set)
        raise(synonym, confidence * CONFIDENCE.synonym);
    }
  }

  private addInflections(readings: Readings, typed: string, trust: number) {
    for (const word of this.byStem.get(stem(typed)) ?? []) {
      const confidence = word === typed ? 1 : CONFIDENCE.inflected;
      this.add(readings, word, trust * confidence);
    }
  }

  /** Nearly finished words come first, and so do words that many foods use. */
  private addCompletions(readings: Readings, typed: string, known: boolean) {
    for (const word of this.completions(typed)) {
      const finished = typed.length / word.length;
      const common = Math.min(this.uses.get(word)?.length ?? 0, 10) / 10;
      const bonus = known ? -0.1 : 0.12 * finished + 0.08 * common;
      this.add(readings, word, CONFIDENCE.unfinished + bonus);
    }
  }

  /**
   * "batata" is in a dish's English name, and is still the Arabic for potato.
   * "بوريه" looks like a form of "بوري", mullet, and is still a purée.
   */
  private addSameSounds(readings: Readings, typed: string, trust: number) {
    const listed = this.lists(typed);
    for (const {word, alike} of this.soundAlikes(typed)) {
      if (alike < LIKENESS.same) continue;
      if (!listed || isArabic(word) !== isArabic(typed)) {
        this.add(readings, word, trust * CONFIDENCE.sameSound);
      }
    }
  }

  /** "fera5" can only be Arabic, which leaves its short vowels unwritten. */
  private addArabicSpellings(readings: Readings, typed: string) {
    const written = new RegExp(
      `^${pronounce(typed).replace(/[aiu]/g, '$&?')}$`,
    );
    for (const {word} of this.soundAlikes(typed)) {
      if (isArabic(word) && written.test(pronounce(word)))
        this.addInflections(readings, word, CONFIDENCE.chatSpelling);
    }
  }

  /** The last resort: one sound differs, as in the Gulf's "lgeimat" for "لقيمات". */
  private addOtherAccents(readings: Readings, typed: string) {
    const sound = pronounce(typed);
    if (sound.length < SHORTEST_IN_OTHER_ACCENT) return;
    for (const word of this.soundSlips
      .from(sound)
      .flatMap(near => this.bySound.get(near)!)) {
      this.addInflections(readings, word, CONFIDENCE.otherAccent);
    }
  }

  private soundAlikes(typed: string) {
    const sound = pronounce(typed);
    const found: {word: string; alike: number}[] = [];
    for (const near of this.soundsByConsonants.get(consonants(sound)) ?? []) {
      const alike = likeness(sound, near);
      if (alike < LIKENESS.least) continue;
      for (const word of this.bySound.get(near)!) found.push({word, alike});
    }
    return found;
  }

  /** A word that is one slip away and also sounds alike beats one that is only either. */
  private addCorrections(readings: Readings, typed: string) {
    const trust = this.begins(typed)
      ? CONFIDENCE.misspeltOrUnfinished
      : CONFIDENCE.misspelt;
    // The catalogue lists some foods only in the plural.
    const plurals = isArabic(typed) ? [] : this.slips.from(`${typed}s`);
    const slips = [
      ...this.slips.from(typed),
      ...plurals.filter(word => word.endsWith('s')),
    ];
    for (const word of slips) {
      const startsAlike = word[0] === typed[0] ? 1 : 0.9;
      const alike = likeness(typed, word, 1) * startsAlike;
      this.addInflections(readings, word, trust * (0.4 + 0.5 * alike));
    }
    for (const {word, alike} of this.soundAlikes(typed)) {
      const confidence = slips.includes(word)
        ? 0.8 + 0.2 * alike
        : 0.5 + 0.4 * alike;
      this.addInflections(readings, word, trust * confidence);
    }
  }
}
