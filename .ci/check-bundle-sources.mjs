// Usage: check-bundle-sources.mjs <source map>...
// Fails when a bundle lacks the app, or has a module from dev/ or a test.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

for (const sourceMapPath of process.argv.slice(2)) {
  const {sections} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const projectSources = sections
    .flatMap(section => section.map.sources)
    .filter(source => !source.includes('node_modules/'));
  assert.ok(
    projectSources.some(source => source.endsWith('src/App.tsx')),
    `${sourceMapPath} lacks src/App.tsx`,
  );
  assert.deepEqual(
    projectSources.filter(source => /(^|\/)(dev|__tests__)\//.test(source)),
    [],
  );
  console.log(`${projectSources.length} project modules, none from dev/`);
}
