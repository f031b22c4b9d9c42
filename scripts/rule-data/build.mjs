// Compiles rule-data/ and the npm sources into the files that the core maps.
// It returns at once when they are up to date.
import { createRequire } from 'node:module';
import { bundleScript } from '../bundleScript.js';

const bundlePath = bundleScript('scripts/rule-data/index.js');
createRequire(import.meta.url)(bundlePath).buildRuleData();
