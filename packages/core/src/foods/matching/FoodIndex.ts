import type {CatalogueFood} from '../catalogueData';
import {plainWords} from '../names';
import {flat, flatMap} from './flatMap';
import {Memo} from './Memo';
import {ALIAS_WORTH, groupWords, Names, type Name} from './Names';
import {matchTerms, readQuery, withReadings, type ReadTerm} from './query';
import {Restrictions} from './Restrictions';
import {Scoreboard, type MatchedTerm} from './Scoreboard';
import {Scores} from './Scores';
import {mendSpaces} from './spaces';
import {stem, withoutArticle} from './spelling';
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
  private readonly scores: {query: Scores; passedOver: Scores};
  private readonly identified = new Memo<Identified[]>();

  constructor(
    private readonly foods: CatalogueFood[],
    readonly lists: WordLists,
  ) {
    this.names = new Names(foods, lists);
    this.vocabulary = new Vocabulary(this.names.uses, lists.synonyms);
    this.restrictions = new Restrictions(foods, this.names, lists.restricted);
    this.scoreboard = new Scoreboard(foods.length, this.names.count);
    this.scores = {
      query: new Scores(foods.length),
      passedOver: new Scores(foods.length),
    };
  }

  /** The nearest foods, even if none has every word. */
  search(parts: string[][], limit: number): Scored[] {
    const words = flat(parts);
    const query = matchTerms(readQuery(parts, this), this.names);
    const inverted = this.names.invertedIn(parts);
    const spelt = inverted.length > 0 ? [] : this.speltApartFromFillers(words);
    const fits = this.fits(query, spelt);
    if (spelt.length === 0) {
      const quoted =
        parts.length === 1
          ? this.quotedInOnePart(words, query)
          : flatMap(parts, part => this.names.quotedIn(part));
      this.raiseNearNames(fits, words);
      this.raiseQuotedNames(fits, [...quoted, ...inverted], query);
    }
    const ranked = this.restrictions.allowed(
      fits.best(limit + CANDIDATES),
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
      .map(food => ({food: this.foods[food]!, fit: fits.of(food)}));
  }

  /** Only the foods that the words surely name, best first. */
  identify(words: string[]): Identified[] {
    return this.identified.get(words.join(' '), () => this.findNamed(words));
  }

  private findNamed(words: string[]): Identified[] {
    const terms = weighTerms(
      mendSpaces(words, this.vocabulary),
      this.lists,
    ).map(term =>
      withReadings(term, this.vocabulary.read(term.word, 'strict')),
    );
    const query = matchTerms(terms, this.names);
    const naming = terms.filter((_, at) => !query[at]!.describes);
    const spelt = this.names.spelt(words);
    const isReadable =
      naming.length > 0 && naming.every(term => term.readings.size > 0);
    if (!isReadable && spelt.length === 0) return [];

    const fits = this.fits(query, this.speltApartFromFillers(words));
    const ranked = this.restrictions.allowed(fits.best(CANDIDATES), words);
    const candidates = flatMap(ranked, food => {
      const whole = spelt.find(name => name.food === food);
      if (!whole && !(isReadable && this.hasAll(food, naming))) return [];
      const {name, share} = whole
        ? {name: whole.words, share: 1}
        : this.explain(food, terms);
      return [{name, share, food: this.foods[food]!, fit: fits.of(food)}];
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

  /** Whether each term is in one of the food's names, or says what kind of food it is. */
  private hasAll(food: number, terms: ReadTerm[]): boolean {
    return terms.every(
      ({readings, isRuledOut}) =>
        this.names.ofFood[food]!.some(name =>
          name.terms.some(
            term => readings.has(term.word) && (isRuledOut || !term.isRuledOut),
          ),
        ) || groupWords(this.foods[food]!).some(word => readings.has(word)),
    );
  }

  /** How much of a food's name the terms make up, and its longest name that they say in full. */
  private explain(food: number, terms: ReadTerm[]) {
    let fullest: Name | undefined;
    let share = 0;
    for (const name of this.names.ofFood[food]!) {
      let said = 0;
      let isFull = true;
      for (const {word, weight, describes} of name.terms) {
        if (terms.some(term => term.readings.has(word))) said += weight;
        else isFull &&= describes;
      }
      share = Math.max(share, said / weightOf(name.terms));
      if (isFull && name.terms.length > (fullest?.terms.length ?? 0))
        fullest = name;
    }
    return {name: fullest?.words, share};
  }

  /** "Medium fries" names what "fries" does. */
  private speltApartFromFillers(words: string[]): Name[] {
    const spelt = this.names.spelt(words);
    const said = words.filter(word => !this.lists.fillers.has(word));
    return spelt.length > 0 || said.length === words.length
      ? spelt
      : this.names.spelt(said);
  }

  private fits(query: MatchedTerm[], spelt: Name[]) {
    const fits = this.scoreboard.score(query, this.scores.query);
    for (const {food, isAlias} of spelt) {
      fits.raise(food, isAlias ? SPELT_ALIAS_WORTH : OWN_NAME_WORTH);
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
    const fits = this.scoreboard.score(lacking, this.scores.passedOver);
    return this.restrictions.allowed(fits.best(CANDIDATES), words).slice(0, 1);
  }

  /** "Grilled steak" names a steak, whatever else is grilled. "Oat milk latte" does not name oat milk. */
  private quotedInOnePart(words: string[], query: Term[]): Name[] {
    const {descriptions, links, kinds} = this.lists;
    const plain = words.filter(
      word => links.has(word) || !descriptions.has(withoutArticle(word)),
    );
    const isKind = ({word}: Term) => kinds.has(stem(word));
    const quoted = [
      ...this.names.quotedIn(words),
      ...(plain.length < words.length ? this.names.spelt(plain) : []),
    ];
    return query.some(term => term.weight > 1 && isKind(term))
      ? quoted.filter(name => name.terms.some(isKind))
      : quoted;
  }

  /** A name that stands whole in the query beats one whose words are scattered through it. */
  private raiseQuotedNames(fits: Scores, names: Name[], query: Term[]) {
    const raises = new Map<number, number>();
    for (const {food, terms} of names) {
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
      if (fits.of(food) > 0) fits.raise(food, fits.of(food) + raise);
    }
  }

  private raiseNearNames(fits: Scores, words: string[]) {
    const goal = Math.min(1 - 1 / words.join('').length, NEAR_NAME.likeness);
    for (const food of new Set(
      this.names.withinOneSlip(words).map(name => name.food),
    )) {
      const fit = fits.of(food);
      fits.raise(food, fit + NEAR_NAME.pull * (goal - fit));
    }
  }
}
