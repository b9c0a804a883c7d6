/** Renders assets/icons/ from the logo path and the palette. */
import path from 'node:path';
import sharp from 'sharp';
import { LOGO_PATH } from '../../config/logo';
import { PALETTES } from '../../utils/palette';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');
const IMAGE_SIZE_PX = 1024;
const { gradientTop, gradientBottom, onGradient } = PALETTES.light;

const GRADIENT_LAYER = `
    <linearGradient id="brand" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${gradientTop}"/>
        <stop offset="1" stop-color="${gradientBottom}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#brand)"/>`;

function createLogoLayer(scale) {
    const transform = `translate(50 50) scale(${scale}) translate(-50 -50)`;
    return `<path d="${LOGO_PATH}" fill="${onGradient}" fill-rule="evenodd" transform="${transform}"/>`;
}

function renderLayers(...layers) {
    const size = `width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="0 0 100 100"`;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${layers.join('')}</svg>`;
    return sharp(Buffer.from(svg)).png({ compressionLevel: 9, adaptiveFiltering: true });
}

async function drawIcons() {
    const imagesByFileName = {
        // The App Store rejects an icon with an alpha channel.
        'icon.png': renderLayers(GRADIENT_LAYER, createLogoLayer(0.84)).removeAlpha(),
        // An Android launcher may crop everything outside the central circle, 61% of the width.
        'adaptive-foreground.png': renderLayers(createLogoLayer(0.54)),
        'adaptive-background.png': renderLayers(GRADIENT_LAYER),
        'logo.png': renderLayers(createLogoLayer(1)),
    };
    for (const [fileName, image] of Object.entries(imagesByFileName)) {
        await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
    }
}

drawIcons();
