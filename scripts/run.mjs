// Runs a script that imports the app's source. Node cannot resolve Metro-style
// imports (no file extensions), so the script is bundled first.
//
// Usage: node scripts/run.mjs ENTRY [ARGUMENT…]
import { createRequire } from 'node:module';
import { bundleScript } from './bundleScript.js';

const [entryPath] = process.argv.splice(2, 1);
createRequire(import.meta.url)(bundleScript(entryPath));
