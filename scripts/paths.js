const path = require('node:path');

// npm, Jest and Playwright all start in the project root. `__dirname` would be
// wrong inside a bundled script.
const ROOT_DIRECTORY = process.cwd();
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const CORE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/tunnel/core');
const RULE_DATA_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'modules/tunnel/android/src/main/assets/rule-data',
);

module.exports = {
  ROOT_DIRECTORY,
  BUILD_DIRECTORY,
  DEV_DIRECTORY,
  CORE_DIRECTORY,
  RULE_DATA_DIRECTORY,
};
