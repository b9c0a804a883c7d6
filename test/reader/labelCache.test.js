import { decodeImage } from '../../dev/node/decodeImage';
import { drawPage } from '../../dev/node/drawPage';
import { analyzePage } from '../../reader/engine/analyzePage';
import { createLabelCache } from '../../reader/engine/createLabelCache';
import { toGrayImage } from '../../reader/engine/grayImage';
import { renderLine } from '../../reader/engine/renderLine';

const SETTINGS = { glyphHeightPx: 15, baselinePx: 32 };

/** Draws each of `texts` at another position, passes it through one cache, and counts the cache misses. */
async function countRecognitions(texts) {
    const recognizeLine = jest.fn();
    const recognizeCachedLine = createLabelCache(recognizeLine);
    for (const [index, text] of texts.entries()) {
        const page = analyzePage(toGrayImage(await decodeImage(await drawPage([[{ text, x: 50 + index * 101 }]]))));
        recognizeLine.mockReturnValue({ text, confidence: 90 });
        recognizeCachedLine(renderLine(page, page.lines[0], SETTINGS), SETTINGS);
    }
    return recognizeLine.mock.calls.length;
}

test.each(['ค่าธรรมเนียม', 'โอนเงินสำเร็จ', 'ธ.กสิกรไทย'])('the fixed wording "%s" is recognised once', async (text) => {
    expect(await countRecognitions([text, text])).toBe(1);
});

test.each(['นาย มานะ ทองแท้', '275.00 บาท', 'ค่าธรรมเนียม 0.00', 'บันทึกช่วยจำ: ค่าข้าว'])(
    'the value in "%s" is recognised every time',
    async (text) => {
        expect(await countRecognitions([text, text])).toBe(2);
    },
);

test.each([
    ['จ่ายบิลสำเร็จ', 'จ่ายเงินสำเร็จ'],
    ['Date', 'Note'],
    ['รหัสอ้างอิง 1', 'รหัสอ้างอิง :'],
])('"%s" does not match the cached "%s"', async (text, cachedText) => {
    expect(await countRecognitions([cachedText, text])).toBe(2);
});
