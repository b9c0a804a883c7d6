/**
 * Exports the release entry for Android and iOS, and fails when a bundle holds a module from dev/ or test/.
 * Usage: node --require esbuild-register dev/commands/checkReleaseBundles.js
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from '../node/runExpo';

const PLATFORMS = ['android', 'ios'];

function readExportedJson(relativePath) {
    return JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'dist', relativePath), 'utf8'));
}

// Compiling to bytecode rejects syntax that Hermes lacks, but its compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
runExpo([
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of PLATFORMS) {
    const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
    assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
    assert.deepEqual(
        sources.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath)),
        [],
    );
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/.`);
}
