import {LIGHTER_FOOD_IDEAS} from './lighterFood';
import {MOVEMENT_IDEAS} from './movement';
import {NOURISHING_IDEAS} from './nourishment';
import {REST_IDEAS} from './rest';
import type {IdeaArea, IdeaRule} from './rule';
import {VARIETY_IDEAS} from './variety';
import {WATER_IDEAS} from './water';

/** Within an area, the more personal ideas come first. */
const BY_AREA = {
  food: {...LIGHTER_FOOD_IDEAS, ...NOURISHING_IDEAS, ...VARIETY_IDEAS},
  water: WATER_IDEAS,
  movement: MOVEMENT_IDEAS,
  rest: REST_IDEAS,
};

export type IdeaKind = {
  [Area in IdeaArea]: keyof (typeof BY_AREA)[Area];
}[IdeaArea];

export const IDEAS = Object.fromEntries(
  Object.entries(BY_AREA).flatMap(([area, rules]) =>
    Object.entries<IdeaRule>(rules).map(([kind, rule]) => [
      kind,
      {...rule, area},
    ]),
  ),
) as Record<IdeaKind, IdeaRule & {area: IdeaArea}>;

export const IDEA_KINDS = Object.keys(IDEAS) as IdeaKind[];

/** A record may name an idea of a later release. */
export const isIdeaKind = (id: string): id is IdeaKind =>
  Object.hasOwn(IDEAS, id);
