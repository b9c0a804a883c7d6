import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from '../../dev/node/runExpo';

const SKIPPED_ENTRY_PATTERN = /^(\..*|android|ios)$/;
/** Expo writes to these, so they are copied. Every other entry is linked. */
const WRITABLE_ENTRIES = ['package.json', 'targets'];

/**
 * A temporary view of the project for the Expo CLI. It has no native directories and no build settings, so that a
 * developer's own ios/, android/ and .env files neither affect a test nor are changed by it.
 */
export function createExpoProject() {
    const directory = mkdtempSync(path.join(tmpdir(), 'slipjai-'));
    for (const entryName of readdirSync(PROJECT_ROOT).filter((name) => !SKIPPED_ENTRY_PATTERN.test(name))) {
        const [source, destination] = [PROJECT_ROOT, directory].map((root) => path.join(root, entryName));
        if (WRITABLE_ENTRIES.includes(entryName)) {
            cpSync(source, destination, { recursive: true });
        } else {
            symlinkSync(source, destination);
        }
    }

    function runExpoInProject(args, buildSettings) {
        return runExpo(args, { cwd: directory, env: { PATH: process.env.PATH, CI: '1', ...buildSettings } });
    }

    return {
        introspectConfig: (buildSettings) =>
            JSON.parse(runExpoInProject(['config', '--type', 'introspect', '--json'], buildSettings)),
        prebuild: (platform) => runExpoInProject(['prebuild', '--no-install', '--platform', platform]),
        readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
        removeDirectory: () => rmSync(directory, { recursive: true }),
    };
}
