import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../dev/node/runExpo';
import en from '../../locales/en';
import th from '../../locales/th';

const SOURCE_DIRECTORIES = [
    'components',
    'database',
    'device',
    'hooks',
    'navigation',
    'reader',
    'rules',
    'screens',
    'services',
    'stores',
    'utils',
];
const KEY_USAGE_PATTERN = /\b(?:t|AppError)\(\s*'(\w+(?:\.\w+)+)'/g;

function flattenTexts(texts, prefix = '') {
    return Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
    );
}

/** Maps each key to its placeholder names. An English plural is represented by its `_other` form. */
function getPlaceholdersByKey(texts) {
    const entries = flattenTexts(texts)
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key.replace(/_other$/, ''), [...new Set(text.match(/{{\w+/g))].sort()]);
    return Object.fromEntries(entries);
}

function listUsedKeys(directory) {
    return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true })
        .filter((fileName) => fileName.endsWith('.js') && !fileName.includes('generated'))
        .map((fileName) => readFileSync(path.join(PROJECT_ROOT, directory, fileName), 'utf8'))
        .flatMap((source) => [...source.matchAll(KEY_USAGE_PATTERN)].map((match) => match[1]));
}

test('Thai and English have the same keys with the same placeholders', () => {
    expect(getPlaceholdersByKey(th)).toEqual(getPlaceholdersByKey(en));
});

// Hermes has no Intl.PluralRules, so i18next would look for a Thai `_one` form and fall back to English.
test('Thai keys have no plural suffix', () => {
    expect(flattenTexts(th).filter(([key]) => /_(one|other)$/.test(key))).toEqual([]);
});

test('every literal key in the source is translated', () => {
    const definedKeys = Object.keys(getPlaceholdersByKey(en));
    const isTranslated = (key) => definedKeys.some((definedKey) => `${definedKey}.`.startsWith(`${key}.`));

    expect(SOURCE_DIRECTORIES.flatMap(listUsedKeys).filter((key) => !isTranslated(key))).toEqual([]);
});

test('no two locale modules define the same top-level key', () => {
    const topLevelKeys = readdirSync(path.join(PROJECT_ROOT, 'locales/en'))
        .filter((fileName) => fileName !== 'index.js')
        .flatMap((fileName) => Object.keys(require(`../../locales/en/${fileName}`).default));

    expect(topLevelKeys.sort()).toEqual(Object.keys(en).sort());
});
