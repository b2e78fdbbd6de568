// Builds what the package ships. npm runs this before packing, and when it installs from git.
import { buildWeb, install, run } from './setup.mjs';

install();
run('npm', ['run', '-s', 'build:cli']);
buildWeb();
