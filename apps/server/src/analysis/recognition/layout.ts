import type {Sight} from '../model/encoders';
import {GRID} from '../model/siglip';
import {dot, indexOfMax, predict, type Linear} from '../model/vectors';
import type {Labels} from './labels';

/** Which of the grid's patches show food, and how many show bare plate. */
export interface Layout {
  food: number[];
  plate: number;
}

// The model keeps notes on the whole photo in scattered background patches.
const LEAST_FOOD_AROUND = 0.4;

/** For each patch, the share of marked ones among it and its neighbours. */
export function sharesAround(marks: boolean[]): number[] {
  const near = (line: number) =>
    [line - 1, line, line + 1].filter(each => each >= 0 && each < GRID);
  return marks.map((_, at) => {
    const around = near(Math.floor(at / GRID)).flatMap(row =>
      near(at % GRID).map(column => marks[row * GRID + column]),
    );
    return around.filter(Boolean).length / around.length;
  });
}

export function findLayout(
  {patches, tokens}: Sight,
  {others}: Labels,
  foodPatch: Linear,
): Layout {
  const marks = tokens.map(token => predict(foodPatch, token) > 0);
  const isFood = sharesAround(marks).map(
    (share, at) => marks[at] && share > LEAST_FOOD_AROUND,
  );
  const isPlate = (patch: Float32Array) =>
    others[indexOfMax(others.map(({vector}) => dot(vector, patch)))]!.isPlate;
  return {
    food: [...isFood.keys()].filter(at => isFood[at]),
    plate: patches.filter((patch, at) => !isFood[at] && isPlate(patch)).length,
  };
}

/** The share of the frame's edge that food touches. */
export function croppedShare({food}: Layout): number {
  const onEdge = (at: number) =>
    [Math.floor(at / GRID), at % GRID].some(line => line % (GRID - 1) === 0);
  return food.filter(onEdge).length / (4 * (GRID - 1));
}
