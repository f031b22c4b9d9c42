const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');
const { BUILD_DIRECTORY } = require('./paths');

/**
 * Bundles `entryPath` with the project files that it imports.
 * @param {string} entryPath - relative to the project root
 * @returns {string} the path of the CommonJS bundle
 */
function bundleScript(entryPath) {
  const bundlePath = path.join(BUILD_DIRECTORY, 'bundles', entryPath);
  // Renaming keeps a concurrent run from loading a partly written bundle.
  const temporaryPath = `${bundlePath}.${process.pid}`;
  buildSync({
    entryPoints: [entryPath],
    outfile: temporaryPath,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  fs.renameSync(temporaryPath, bundlePath);
  return bundlePath;
}

module.exports = { bundleScript };
