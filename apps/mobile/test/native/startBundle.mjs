// Usage: node startBundle.mjs BUNDLE. Runs a release bundle in a bare context, as far as the first screen.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {setTimeout as pause} from 'node:timers/promises';
import vm from 'node:vm';
import {nativeGlobals} from './nativeStandIns.mjs';

const [file] = process.argv.slice(2);
const source = readFileSync(file, 'utf8');
const texts = [];
const ERROR_LEVEL = 3;

function fail(error) {
  console.error(error);
  process.exit(1);
}

const phone = vm.createContext(
  nativeGlobals({
    text: text => texts.push(text),
    log: (message, level) => level >= ERROR_LEVEL && fail(message),
    error: fail,
  }),
);

// What V8 has and Hermes lacks.
vm.runInContext(
  `for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator', 'console'])
     delete globalThis[name];
   for (const name of Object.getOwnPropertyNames(Intl))
     if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) delete Intl[name];
   delete Array.prototype.toSorted;
   delete Array.fromAsync;
   delete Object.groupBy;
   delete Map.groupBy;`,
  phone,
);

vm.runInContext(source, phone, {filename: file, displayErrors: false});
phone.RN$AppRegistry.runApplication('Rifq', {
  rootTag: 1,
  initialProps: {},
  fabric: true,
});
for (let waited = 0; texts.length === 0 && waited < 200; waited++)
  await pause(50);
assert(
  texts.some(text => text.includes('البريد')),
  `Welcome was not drawn in Arabic: ${texts}`,
);

// Metro runs a module when it is first used, so those of later screens have not run yet.
const modules = [...source.matchAll(/^},(\d+),\[/gm)];
for (const [, id] of modules) phone.__r(Number(id));
await pause(100);
console.log(`Welcome drawn, and ${modules.length} modules loaded`);
process.exit(0);
