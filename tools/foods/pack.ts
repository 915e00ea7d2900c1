import {writeFileSync} from 'node:fs';
import {loadCatalogueData} from '../../apps/server/src/foods/catalogue';
import {packagePath} from '../../apps/server/src/paths';

const withoutLooks = (key: string, value: unknown) =>
  key === 'looks' ? undefined : value;

/** One row to a line, so that a change to a food is a change to a line. */
const lines = (rows: object[]) =>
  `[\n${rows.map(row => JSON.stringify(row, withoutLooks)).join(',\n')}\n]`;

/** The app's copy of the catalogue's files: bundlers and test runners all read JSON. */
export function packedFiles() {
  const data = loadCatalogueData();
  const tables = Object.entries<object[]>({...data}).map(
    ([name, rows]) => `"${name}":${lines(rows)}`,
  );
  const pathOf = (file: string) =>
    packagePath('packages/core/src/foods/packed', file);
  return [
    {path: pathOf('catalogue.json'), text: `{${tables.join(',\n')}}\n`},
    // Core imports this one, and Node would ask for an import attribute if it were JSON.
    {
      path: pathOf('units.ts'),
      text: `// Written by \`npm run foods:check\`.\nexport default ${lines(data.units.map(({typed, typedPlural, ...unit}) => unit))};\n`,
    },
  ];
}

export function pack() {
  for (const {path, text} of packedFiles()) writeFileSync(path, text);
}
