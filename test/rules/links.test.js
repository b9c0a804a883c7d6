import fc from 'fast-check';
import { parseLink } from '../../rules/links';

test.each([
    ['slipjai://scan', 'scan'],
    ['slipjai:///bills/', 'bills'],
    [' Slipjai://Review?from=widget\n', 'review'],
])('%j is the %s action', (url, action) => {
    expect(parseLink(url)).toEqual({ action });
});

test.each(['slipjai://settings', 'slipjai://scanner', 'other://scan', 'slipjai://dataUrl=slipjaiShareKey#media', ''])(
    '%j is not a link',
    (url) => {
        expect(parseLink(url)).toBeNull();
    },
);

test('an overlong URL is not a link', () => {
    expect(parseLink(`slipjai://sms?text=${'a'.repeat(10_000)}`)).toBeNull();
});

test.each([
    ['form encoding', 'A%2FC+X-1180+%2B47', 'A/C X-1180 +47'],
    ['no encoding', 'ยอด +47 @S&P #2\nผ่อน 0%', 'ยอด +47 @S&P #2\nผ่อน 0%'],
])('SMS text survives %s', (_, encodedText, text) => {
    expect(parseLink(`slipjai://sms?text=${encodedText}`)).toEqual({ action: 'sms', text });
});

test('any percent-encoded text is decoded exactly', () => {
    fc.assert(
        fc.property(
            fc.string({ unit: 'binary' }),
            (text) => parseLink(`slipjai://sms?text=${encodeURIComponent(text)}`).text === text,
        ),
    );
});

test('malformed encoding still gives text', () => {
    const fragment = fc.oneof(
        fc.constantFrom('%', '%E0', '%B8', '%20', '\ud800', '&text='),
        fc.string({ unit: 'binary' }),
    );

    fc.assert(
        fc.property(
            fc.array(fragment),
            (fragments) => typeof parseLink(`slipjai://sms?text=${fragments.join('')}`).text === 'string',
        ),
    );
});
