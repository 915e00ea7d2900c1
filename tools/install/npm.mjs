import {execSync} from 'node:child_process';

export function npmInstall(folder, flags) {
  execSync(
    // The first four flags undo what an outer npm command passes down.
    `npm install --global=false --location=project --prefix=. --no-dry-run --ignore-scripts --no-save --no-audit --no-fund ${flags}`,
    // On stderr, because `npm pack` prints the tarball's name on stdout.
    {cwd: folder, stdio: ['ignore', process.stderr, process.stderr]},
  );
}
