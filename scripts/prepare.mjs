// npm runs this when it packs the project or installs it from git, and both need `dist/`. It also
// runs it after a plain install in the checkout, which should stay quick.
import { execSync } from 'node:child_process';

const startedIn = process.env.INIT_CWD ?? '';
const command = process.env.npm_command;
const forCheckout = startedIn.startsWith(process.cwd()) && !['pack', 'publish'].includes(command);

if (!forCheckout) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
