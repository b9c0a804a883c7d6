import { DAY_MS } from '../../rules/dates';
import { getRetryDelayMs, isBankAlbumTitle, isSlipCandidate } from '../../rules/photos';

test.each([
    'K PLUS',
    'kplus',
    'Krungthai NEXT',
    'Bualuang mBanking',
    'PaoTang',
    'SCB Easy',
    'MAKE by KBank',
    'UOB TMRW',
    'TrueMoney',
    'KMA',
    'ttb touch',
    'MyMo',
])('"%s" is a bank album', (title) => {
    expect(isBankAlbumTitle(title)).toBe(true);
});

test.each(['Camera', 'Screenshots', 'LINE', ''])('"%s" is not a bank album', (title) => {
    expect(isBankAlbumTitle(title)).toBe(false);
});

test.each([
    ['a saved slip', { fileName: '016074123456ATF00001.jpeg', width: 990, height: 1237 }],
    ['a screenshot', { fileName: 'IMG_0001.PNG', width: 1179, height: 2556 }],
    ['a camera photo whose rotation is in its EXIF data', { fileName: 'IMG_0002.HEIC', width: 4032, height: 3024 }],
    ['a photo without metadata', { fileName: null, width: null, height: null }],
    ['a photo whose size is reported as 0', { fileName: 'slip.jpg', width: 0, height: 0 }],
])('%s may be a slip', (description, photo) => {
    expect(isSlipCandidate(photo)).toBe(true);
});

test.each([
    ['a RAW file', { fileName: 'IMG_0003.DNG', width: 3024, height: 4032 }],
    ['an animation', { fileName: 'cat.gif', width: 480, height: 480 }],
    ['an icon', { fileName: 'icon.png', width: 96, height: 96 }],
    ['a panorama', { fileName: 'pano.jpg', width: 16000, height: 3000 }],
])('%s is no slip', (description, photo) => {
    expect(isSlipCandidate(photo)).toBe(false);
});

test('the retry delay stops growing at a week', () => {
    expect(getRetryDelayMs(1000)).toBe(7 * DAY_MS);
});
