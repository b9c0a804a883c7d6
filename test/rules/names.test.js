import fc from 'fast-check';
import { doNamesConflict, doNamesMatch, normalizeName } from '../../rules/names';

test.each([
    ['น.ส. สุภาพร ก.', 'สุภาพร ก'],
    ['นางสาวสุภาพร  กล้าหาญ', 'สุภาพร กล้าหาญ'],
    ['MRS. Anong Dee', 'anong dee'],
    ['Mister Donut', 'mister donut'],
    [null, ''],
])('normalizeName(%j) is %j', (name, expectedName) => {
    expect(normalizeName(name)).toBe(expectedName);
});

test.each([
    ['a title', 'น.ส. สุภาพร กล้าหาญ', 'นางสาวสุภาพร กล้าหาญ'],
    ['a truncated surname', 'สุภาพร ก***', 'สุภาพร กล้าหาญ'],
    ['a missing surname', 'น.ส. สุภาพร', 'สุภาพร กล้าหาญ'],
    ['lost tone marks', 'รานปานอย', 'ร้านป้าน้อย'],
    ['a lost space', 'สุภาพรกล้าหาญ', 'สุภาพร กล้าหาญ'],
    ['one misread letter', 'SOMCHAI JAIDEE', 'Somchai Jaldee'],
])('names match despite %s', (_, first, second) => {
    expect(doNamesMatch(first, second)).toBe(true);
});

test.each([
    ['สมชาย ใจดี', 'สมหมาย ใจงาม'],
    ['สมชาย ใจดี', 'สมชาย รักไทย'],
    ['สมชาย ก', 'สมชาย ข'],
    ['มานะ วงศ์ไทยเจริญ', 'มานพ วงศ์ไทยเจริญ'],
    ['Ann', 'Anna Lee'],
    ['บี', 'บิว'],
    ['', ''],
])('%j and %j do not match', (first, second) => {
    expect(doNamesMatch(first, second)).toBe(false);
});

test('a Thai and a Latin spelling do not conflict', () => {
    expect(doNamesConflict('นาย สมชาย', 'Mr. Somchai')).toBe(false);
});

test('matching is symmetric for any text', () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 40 });
    fc.assert(fc.property(text, text, (first, second) => doNamesMatch(first, second) === doNamesMatch(second, first)));
});
