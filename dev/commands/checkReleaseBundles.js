/**
 * Exports the release entry for Android and iOS, and the phone's development entry for Android. Fails when a bundle
 * lacks a WebView page, or when a release bundle holds a module from dev/ or test/.
 * Usage: node --require esbuild-register dev/commands/checkReleaseBundles.js
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from '../node/runExpo';

const PAGE_PATHS = ['generated/readerPage.html', 'generated/scryptPage.html'];
// Compiling to bytecode rejects syntax that Hermes lacks, but its compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Returns `{ platform, sourcePaths, assetContents }` for each of `platforms`. */
function exportBundles(projectDirectory, platforms) {
    const cwd = path.join(PROJECT_ROOT, projectDirectory);
    const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
    runExpo(['export', '--source-maps', ...platformArgs, ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])], { cwd });

    const readExportedFile = (relativePath) => readFileSync(path.join(cwd, 'dist', relativePath));
    const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'));
    return platforms.map((platform) => ({
        platform,
        sourcePaths: JSON.parse(readExportedFile(`${fileMetadata[platform].bundle}.map`)).sources,
        assetContents: fileMetadata[platform].assets.map((asset) => readExportedFile(asset.path)),
    }));
}

function assertContainsApp({ platform, sourcePaths, assetContents }) {
    assert.ok(sourcePaths.includes('/App.js'), `The ${platform} source map does not list /App.js`);
    for (const pagePath of PAGE_PATHS) {
        const pageContent = readFileSync(path.join(PROJECT_ROOT, pagePath));
        const isExported = assetContents.some((assetContent) => assetContent.equals(pageContent));
        assert.ok(isExported, `The ${platform} assets do not include ${pagePath}`);
    }
}

for (const bundle of exportBundles('.', ['android', 'ios'])) {
    assertContainsApp(bundle);
    const forbiddenPaths = bundle.sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath));
    assert.deepEqual(forbiddenPaths, []);
    console.log(`The ${bundle.platform} release has ${bundle.sourcePaths.length} modules, none from dev/ or test/.`);
}

for (const bundle of exportBundles('dev/phone', ['android'])) {
    assertContainsApp(bundle);
    console.log(`The ${bundle.platform} development entry has ${bundle.sourcePaths.length} modules.`);
}
