const path = require('node:path');
const { buildSync } = require('esbuild');

/** Returns a self-contained script that defines the global `alertFilter`. */
function bundleAlertFilter() {
    const { outputFiles } = buildSync({
        entryPoints: [path.join(__dirname, 'alertFilter.js')],
        bundle: true,
        minify: true,
        format: 'iife',
        globalName: 'alertFilter',
        target: 'ios16.4',
        write: false,
    });
    return outputFiles[0].text;
}

module.exports = { bundleAlertFilter };
