import type {CatalogueFood} from '../catalogueData';
import {plainWords} from '../names';
import {Memo} from './Memo';
import {ALIAS_WORTH, groupWords, Names, type Name} from './Names';
import {matchTerms, readQuery, type ReadTerm} from './query';
import {Restrictions} from './Restrictions';
import {rank, Scoreboard, type MatchedTerm} from './Scoreboard';
import {mendSpaces} from './spaces';
import {withoutArticle} from './spelling';
import {
  namesAFood,
  weighTerms,
  weightOf,
  type Term,
  type WordLists,
} from './terms';
import {Vocabulary} from './vocabulary';

const LEADERS = 2;
/** Only word order tells milk chocolate from chocolate milk. */
const OWN_NAME_WORTH = 1.01;
const SPELT_ALIAS_WORTH = (1 + OWN_NAME_WORTH) / 2;
/** A name one slip from the query moves this far towards this share of a perfect score. */
const NEAR_NAME = {pull: 0.7, likeness: 0.88};
const QUOTED_WORTH = 0.1;
const CANDIDATES = 12;
/** "Sirloin" is enough for sirloin steak, but "pie" is in too many names to mean any one. */
const PART_OF_NAME = {enough: 0.68 * ALIAS_WORTH, least: 0.3, mostRivals: 4};

/** A food with its score, where 1 is a name that has the query's words and no others. */
export interface Scored {
  food: CatalogueFood;
  fit: number;
}

export interface Identified extends Scored {
  /** The words of the food's longest name that was said in full, if any was. */
  name?: string[];
}

/** Matches plain words with the catalogue's names. */
export class FoodIndex {
  readonly names: Names;
  readonly vocabulary: Vocabulary;
  private readonly restrictions: Restrictions;
  private readonly scoreboard: Scoreboard;
  private readonly identified = new Memo<Identified[]>();

  constructor(
    private readonly foods: CatalogueFood[],
    readonly lists: WordLists,
  ) {
    this.names = new Names(foods, lists);
    this.vocabulary = new Vocabulary(this.names.uses, lists.synonyms);
    this.restrictions = new Restrictions(foods, this.names, lists.restricted);
    this.scoreboard = new Scoreboard(foods.length, this.names.count);
  }

  /** The nearest foods, even if none has every word. */
  search(parts: string[][], limit: number): Scored[] {
    const words = parts.flat();
    const query = matchTerms(readQuery(parts, this), this.names);
    const fits = this.fits(query, words);
    if (this.names.spelt(words).length === 0) {
      this.raiseNearNames(fits, words);
      this.raiseQuotedNames(fits, parts, query);
    }
    const ranked = this.restrictions.allowed(
      rank(fits, limit + CANDIDATES),
      words,
    );
    const leaders = ranked.slice(0, LEADERS);
    const found = new Set([
      ...leaders,
      ...this.passedOver(query, leaders),
      ...ranked.slice(0, limit),
    ]);
    return [...found]
      .slice(0, limit)
      .map(food => ({food: this.foods[food]!, fit: fits.get(food) ?? 0}));
  }

  /** Only the foods that the words surely name, best first. */
  identify(words: string[]): Identified[] {
    return this.identified.get(words.join(' '), () => this.findNamed(words));
  }

  private findNamed(words: string[]): Identified[] {
    const terms = weighTerms(
      mendSpaces(words, this.vocabulary),
      this.lists,
    ).map(term => ({
      ...term,
      readings: this.vocabulary.read(term.word, 'strict'),
    }));
    const query = matchTerms(terms, this.names);
    const naming = terms.filter((_, at) => !query[at]!.describes);
    const spelt = this.names.spelt(words);
    const isReadable =
      naming.length > 0 && naming.every(term => term.readings.size > 0);
    if (!isReadable && spelt.length === 0) return [];

    const fits = this.fits(query, words);
    const candidates = this.restrictions
      .allowed(rank(fits, CANDIDATES), words)
      .flatMap(food => {
        const whole = spelt.find(name => name.food === food);
        const reading = whole
          ? {name: whole.words, share: 1}
          : isReadable && this.explain(food, naming, terms);
        return reading
          ? {...reading, food: this.foods[food]!, fit: fits.get(food)!}
          : [];
      });
    const {enough, least, mostRivals} = PART_OF_NAME;
    return candidates.filter(
      ({share}) => share >= (candidates.length > mostRivals ? enough : least),
    );
  }

  /** Whether each word that names a food is somewhere in this one's names. */
  mentions({nameEn, nameAr, aliases}: CatalogueFood, words: string[]): boolean {
    const its = plainWords([nameEn, nameAr, ...aliases].join(' ')).map(
      withoutArticle,
    );
    return words
      .map(withoutArticle)
      .filter(word => namesAFood(word, this.lists))
      .every(word =>
        its.some(each => this.vocabulary.read(word, 'strict').has(each)),
      );
  }

  /** How much of a food's name the terms make up. Undefined if one that names a food is in none of its names. */
  private explain(food: number, naming: ReadTerm[], terms: ReadTerm[]) {
    const names = this.names.ofFood[food]!;
    const isIn = (name: Name, {readings}: ReadTerm) =>
      name.terms.some(({word}) => readings.has(word));
    const isKind = ({readings}: ReadTerm) =>
      groupWords(this.foods[food]!).some(word => readings.has(word));
    if (
      !naming.every(
        term => isKind(term) || names.some(name => isIn(name, term)),
      )
    )
      return undefined;
    const isSaid = ({word}: Term) =>
      terms.some(term => term.readings.has(word));
    const shareOf = (name: Name) =>
      weightOf(name.terms.filter(isSaid)) / weightOf(name.terms);
    const [fullest] = names
      .filter(name => name.terms.every(term => term.describes || isSaid(term)))
      .sort((a, b) => b.terms.length - a.terms.length);
    return {name: fullest?.words, share: Math.max(...names.map(shareOf))};
  }

  private fits(query: MatchedTerm[], words: string[]) {
    const fits = this.scoreboard.score(query);
    for (const {food, isAlias} of this.names.spelt(words)) {
      fits.set(
        food,
        Math.max(
          fits.get(food) ?? 0,
          isAlias ? SPELT_ALIAS_WORTH : OWN_NAME_WORTH,
        ),
      );
    }
    return fits;
  }

  /** The best food for the words that the leaders lack: "rice and saloona" must offer more than rice. */
  private passedOver(query: MatchedTerm[], leaders: number[]): number[] {
    const lacking = query.filter(
      ({describes, matches}) =>
        !describes &&
        !matches.some(({uses}) => uses.some(use => leaders.includes(use.food))),
    );
    if (lacking.length === 0) return [];
    const words = lacking.map(term => term.word);
    return this.restrictions
      .allowed(rank(this.scoreboard.score(lacking), CANDIDATES), words)
      .slice(0, 1);
  }

  /** A name that stands whole in the query beats one whose words are scattered through it. */
  private raiseQuotedNames(
    fits: Map<number, number>,
    parts: string[][],
    query: Term[],
  ) {
    const raises = new Map<number, number>();
    for (const {food, terms} of parts.flatMap(words =>
      this.names.quotedIn(words),
    )) {
      const quoted = query.filter(({word}) =>
        terms.some(term => term.word === word),
      );
      raises.set(
        food,
        Math.max(
          raises.get(food) ?? 0,
          (QUOTED_WORTH * weightOf(quoted)) / weightOf(query),
        ),
      );
    }
    for (const [food, raise] of raises) {
      if (fits.has(food)) fits.set(food, fits.get(food)! + raise);
    }
  }

  private raiseNearNames(fits: Map<number, number>, words: string[]) {
    const goal = Math.min(1 - 1 / words.join('').length, NEAR_NAME.likeness);
    for (const food of new Set(
      this.names.withinOneSlip(words).map(name => name.food),
    )) {
      const fit = fits.get(food) ?? 0;
      fits.set(food, fit + NEAR_NAME.pull * Math.max(0, goal - fit));
    }
  }
}
