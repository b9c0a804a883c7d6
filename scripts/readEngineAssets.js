const { readFileSync } = require('node:fs');
const { gunzipSync } = require('node:zlib');

function readModuleFile(specifier) {
    return readFileSync(require.resolve(specifier));
}

/** Reads the `assets` argument of createEngine from the installed packages. Every value is a byte array. */
function readEngineAssets() {
    return {
        tesseractWasm: readModuleFile('tesseract.js-core/tesseract-core-simd-lstm.wasm'),
        zxingWasm: readModuleFile('zxing-wasm/reader/zxing_reader.wasm'),
        scriptModel: readModuleFile('../assets/models/Thai.traineddata'),
        thaiModel: gunzipSync(readModuleFile('@tesseract.js-data/tha/4.0.0_best_int/tha.traineddata.gz')),
    };
}

module.exports = { readEngineAssets };
