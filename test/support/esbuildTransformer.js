const { transformSync } = require('esbuild');

/** Jest transformer that converts ES modules to CommonJS and leaves all other syntax to Node. */
module.exports = {
    process(sourceText, sourcePath) {
        return transformSync(sourceText, { sourcefile: sourcePath, format: 'cjs', target: 'node20', sourcemap: true });
    },
};
