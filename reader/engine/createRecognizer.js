import createTesseractModule from 'tesseract.js-core/tesseract-core-simd-lstm.js';

const OEM_LSTM_ONLY = 1;
const PSM_RAW_LINE = 13;
/** SetImageFile reads this path of the module's in-memory file system. */
const INPUT_PATH = '/input';
const VARIABLES = {
    // Lines arrive black on white, so the retry on an inverted copy would only cost time.
    tessedit_do_invert: '0',
    // Without this, the script model puts spaces between Thai letters.
    preserve_interword_spaces: '1',
    user_defined_dpi: '300',
};

function encodePgm({ pixels, width, height }) {
    const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
    const bytes = new Uint8Array(header.length + pixels.length);
    bytes.set(header);
    bytes.set(pixels, header.length);
    return bytes;
}

function createApi(tesseract, modelName, modelBytes) {
    const modelPath = `/${modelName}.traineddata`;
    tesseract.FS.writeFile(modelPath, modelBytes);
    const api = new tesseract.TessBaseAPI();
    if (api.Init('/', modelName, OEM_LSTM_ONLY) !== 0) {
        throw new Error(`Tesseract failed to load model "${modelName}" (${modelBytes.length} bytes)`);
    }
    tesseract.FS.unlink(modelPath);
    api.SetPageSegMode(PSM_RAW_LINE);
    Object.entries(VARIABLES).forEach(([name, value]) => api.SetVariable(name, value));
    return api;
}

/**
 * Returns `recognizeLine(lineImage, { model, whitelist })`, which gives `{ text, confidence }` (0 to 100).
 * `model` is 'script' (Thai and Latin letters) or 'thai' (a larger network without Latin letters).
 */
export async function createRecognizer({ tesseractWasm, scriptModel, thaiModel }) {
    // The `tha` model sets parameters of the legacy engine, and each one prints a warning. Failures have return codes.
    const tesseract = await createTesseractModule({ wasmBinary: tesseractWasm, printErr: () => {} });
    const apiByModel = {
        script: createApi(tesseract, 'script', scriptModel),
        thai: createApi(tesseract, 'thai', thaiModel),
    };

    return function recognizeLine(lineImage, { model, whitelist = '' }) {
        const api = apiByModel[model];
        tesseract.FS.writeFile(INPUT_PATH, encodePgm(lineImage));
        if (api.SetImageFile() !== 0) {
            throw new Error(`Tesseract rejected a line image of ${lineImage.width}×${lineImage.height} pixels`);
        }
        api.SetVariable('tessedit_char_whitelist', whitelist);
        return { text: api.GetUTF8Text().trim(), confidence: api.MeanTextConf() };
    };
}
