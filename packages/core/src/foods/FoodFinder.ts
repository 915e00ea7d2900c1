import type {Locale} from '../account';
import {LIMITS} from '../limits';
import type {CatalogueFood} from './catalogueData';
import type {Food, FoodMatches} from './food';
import type {FoodCatalogue} from './FoodCatalogue';
import {flat} from './matching/flatMap';
import {PersonalFoods} from './matching/PersonalFoods';
import type {Speaker} from './matching/regionalWords';
import {nameKey, plainWords} from './names';
import {Pantry} from './typed/Pantry';
import {readPieces, type Piece} from './typed/pieces';
import {readPlate} from './typed/plate';

const MOST = {personal: 8, ours: 20};

export interface Searcher {
  locale: Locale;
  /** A two-letter country, which decides what a word such as لبن means. */
  region?: string;
  /** Own foods and recipes, and whatever was entered by hand. */
  own?: readonly Food[];
  /** The latest first. */
  recent?: readonly Food[];
}

/** The words of a text apart from its amounts, in the parts that its commas make. */
function partsOf(text: string, pieces: Piece[]): string[][] {
  const parts: string[][] = [[]];
  let end = 0;
  for (const piece of pieces) {
    if (piece.kind === 'quantity') continue;
    const isStop = piece.kind === 'joint' && piece.joint === 'stop';
    // "Spaghetti, with pesto" is one name.
    if (piece.word === 'with' && parts.at(-1)!.length === 0 && parts.length > 1)
      parts.pop();
    // The shop of "muesli from Bread Corner" is no food.
    if (
      isStop ||
      piece.word === 'from' ||
      /[,(]| - /.test(text.slice(end, piece.start))
    )
      parts.push([]);
    if (!isStop) parts.at(-1)!.push(piece.word);
    end = piece.end;
  }
  // "Can" is an amount of nothing, and the start of "cantaloupe".
  return pieces.some(piece => piece.kind === 'word')
    ? parts.filter(words => words.length > 0)
    : [plainWords(text)];
}

const namesOf = ({nameEn, nameAr, brand}: CatalogueFood) =>
  brand
    ? [`${brand.nameEn} ${nameEn}`, `${nameAr} ${brand.nameAr}`]
    : [nameEn, nameAr];

function distinct<Each extends {id: string}>(foods: Each[]): Each[] {
  const seen = new Set<string>();
  return foods.filter(({id}) => !seen.has(id) && seen.add(id));
}

/** Searches the catalogue and one person's foods together. */
export class FoodFinder {
  private readonly locale: Locale;
  private readonly speaker: Speaker;
  private readonly personal: PersonalFoods;
  private readonly pantry: Pantry;

  constructor(
    private readonly catalogue: FoodCatalogue,
    {locale, region, own = [], recent = []}: Searcher,
  ) {
    const {matcher} = catalogue;
    const eaten = recent.flatMap(({id}) => catalogue.entry(id) ?? []);
    this.locale = locale;
    this.speaker = {
      region,
      eaten: eaten.map(food => nameKey(`${food.nameEn} ${food.nameAr}`)),
    };
    this.personal = new PersonalFoods(
      [...own, ...recent].map(food => {
        const entry = catalogue.entry(food.id);
        return {
          food,
          isOwn: !entry,
          aliases: entry?.aliases ?? [],
          names: entry ? namesOf(entry) : [food.name],
        };
      }),
      matcher.index,
    );
    this.pantry = new Pantry(
      matcher,
      this.personal,
      this.speaker,
      new Set(eaten.map(food => food.id)),
    );
  }

  /** The plain words of a text, less its amounts. */
  wordsOf(text: string): string[] {
    return partsOf(
      text,
      readPieces(text, this.catalogue.lexicon, this.pantry),
    ).flat();
  }

  search(typed: string): FoodMatches {
    const {catalogue, locale, pantry} = this;
    const text = typed.slice(0, LIMITS.queryLength);
    const pieces = readPieces(text, catalogue.lexicon, pantry);
    const {plate, unknown, named, isClear} = readPlate(
      text,
      pieces,
      pantry,
      catalogue,
      locale,
    );
    const unread = typed.slice(text.length).trim();

    const parts = partsOf(text, pieces);
    const nearest = catalogue.matcher.search(parts, this.speaker, MOST.ours);
    // Commas may divide one long name, whose best match is none of its parts.
    const isMeal =
      isClear &&
      parts.length === 1 &&
      plate.some(({id}) => id !== nearest[0]?.id) &&
      !(
        nearest[0] && catalogue.matcher.index.mentions(nearest[0], flat(parts))
      );
    const ours = distinct([
      ...(isMeal
        ? named
            .map(id => catalogue.entry(id))
            .filter(food => food !== undefined)
        : []),
      ...nearest,
    ]);
    return {
      foods: distinct([
        ...this.personal.search(text, flat(parts)).slice(0, MOST.personal),
        ...ours
          .slice(0, MOST.ours)
          .map(food => catalogue.present(food, locale)),
      ]),
      plate,
      unknown: unread ? [...unknown, unread] : unknown,
    };
  }
}
