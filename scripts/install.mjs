// Installs the packages if they are missing or older than the lockfile.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

/** @type {(file: string) => number} */
const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const lockfile = changedAt('package-lock.json');

// A tarball from `npm pack` has no lockfile.
if (changedAt('node_modules/.package-lock.json') <= lockfile) {
  execSync(`npm ${lockfile ? 'ci' : 'install'} --include=dev`, { stdio: 'inherit' });
}
