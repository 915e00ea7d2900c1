// `npm install --global GIT_URL` swaps the package's folder, dependencies and all,
// for a link to its temporary clone, and then deletes the clone. This puts the
// folder back before npm unpacks into it.
import fs from 'node:fs';
import {basename, join} from 'node:path';
import {npmInstall} from './npm.mjs';

const root = join(import.meta.dirname, '../..');
const {name, dependencies} = JSON.parse(
  fs.readFileSync(join(root, 'package.json'), 'utf8'),
);
const target = join(
  process.env.npm_config_global_prefix,
  process.platform === 'win32' ? 'node_modules' : 'lib/node_modules',
  name,
);

if (
  basename(root).startsWith('git-clone') &&
  fs.existsSync(target) &&
  fs.realpathSync(target) === root
) {
  fs.unlinkSync(target);
  fs.mkdirSync(target);
  fs.writeFileSync(
    join(target, 'package.json'),
    JSON.stringify({dependencies}),
  );
  npmInstall(target, '--omit=dev');
}
