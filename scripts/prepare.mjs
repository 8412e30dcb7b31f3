// npm runs this before packing and for an install from git, which both need a build.
// It also runs it after every install in the checkout, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const calledFrom = realpathSync(process.env.INIT_CWD ?? '.') + sep;
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);

if (isPacking || !calledFrom.startsWith(realpathSync('.') + sep)) {
  execSync('node scripts/install.mjs', { stdio: ['ignore', 2, 2] });
  execSync('tsx scripts/build.ts', { stdio: 'inherit' });
}
