import type {FoodMatches} from '../foods';

/** What stands between the parts of a text: a word such as "and", a comma, or nothing. */
function gapsIn(text: string, {plate, unknown}: FoodMatches): string[] {
  return [...plate.map(({typed}) => typed), ...unknown]
    .sort((a, b) => b.length - a.length)
    .reduce((rest, part) => rest.replace(part, '\0'), text)
    .split('\0')
    .slice(1, -1)
    .map(gap => gap.trim());
}

/** Tells a list of foods from one long name, such as "Salmon, farmed, raw". */
export function readsAsMeal(text: string, matches: FoodMatches): boolean {
  const {plate, unknown} = matches;
  const amounts = plate.filter(({stated}) => stated);
  if (amounts.length > 1 || amounts.some(({typed}) => text.startsWith(typed)))
    return true;
  const gaps = gapsIn(text, matches);
  return (
    gaps.some(gap => /[\p{L}+]/u.test(gap)) ||
    (unknown.length === 0 && gaps.every(gap => gap !== ''))
  );
}
