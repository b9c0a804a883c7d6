/**
 * What OCR often makes of a letter, or of a stack of marks, in the loopless fonts of bank apps: each key is a reading,
 * and its value lists what may have been printed. The direction matters: ซ is often read as ช, but ช seldom as ซ.
 */
export const PRINTED_LETTERS_BY_READING = {
    ก: ['ท', 'ภ', 'ถ'],
    ข: ['ฆ'],
    ค: ['ก', 'ศ'],
    จ: ['ง', 'ฐ', 'ฉ'],
    ช: ['ซ', 'ฐ', 'ฮ'],
    ญ: ['ฌ'],
    ฎ: ['ฏ'],
    ฏ: ['ฎ'],
    ณ: ['ญ', 'ฌ', 'ฒ'],
    ถ: ['ด', 'ก', 'ฤ'],
    ท: ['ฑ'],
    บ: ['ง'],
    ฟ: ['พ'],
    ร: ['ธ'],
    ล: ['ฉ'],
    ว: ['ง'],
    โ: ['ไ'],
};

export const PRINTED_MARKS_BY_READING = {
    'ั': ['์'],
    'ิ': ['็', 'ึ'],
    'ี': ['ิ', 'ื', 'ิ์', '็'],
    'ี่': ['ี'],
    'ี์': ['ิ์'],
    'ิ่': ['ึ่'],
    'ิ้': ['ึ้', 'ิ์'],
    'ั่': ['ิ่'],
    'ื': ['ิ่'],
    'ื่': ['ิ่', 'ื้', 'ื'],
    'ื้': ['ิ่', 'ิ้'],
    '้': ['๊', '๋'],
    '็': ['๊'],
    ำ: ['้ำ', '่ำ'],
};
