// Fails unless the source map in argv[2] is of the phone's entry point, without development code.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const sourceMapPath = process.argv[2];
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

assert(sources.includes('/native/VerticalPager.tsx'), `${sourceMapPath} lacks the native modules`);
assert.deepEqual(
  sources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source)),
  [],
);
console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/, test/, e2e/ or server/`);
