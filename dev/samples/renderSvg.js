import { Asset } from 'expo-asset';
import { FONT_ASSETS } from '../../config/fonts';
import { encodeJpeg, fetchBlob, toDataUri } from '../standIns/blobs';

const FONT_ASSETS_BY_WEIGHT = { 400: FONT_ASSETS.NotoSansThai_400Regular, 600: FONT_ASSETS.NotoSansThai_600SemiBold };

let fontFaceRules = null;

async function createFontFaceRule([weight, fontAsset]) {
    const fontUri = await toDataUri(await fetchBlob(Asset.fromModule(fontAsset).uri));
    return `@font-face { font-family: "Noto Sans Thai"; font-weight: ${weight}; src: url("${fontUri}") }`;
}

/** Renders `svg` to a JPEG blob in the browser. An SVG image cannot use the page's fonts, so they are embedded. */
export async function renderSvg(svg) {
    fontFaceRules ??= await Promise.all(Object.entries(FONT_ASSETS_BY_WEIGHT).map(createFontFaceRule));
    const styledSvg = svg.replace('</svg>', `<style>${fontFaceRules.join('')}</style></svg>`);

    const image = new Image();
    image.src = await toDataUri(new Blob([styledSvg], { type: 'image/svg+xml' }));
    await image.decode();
    return encodeJpeg(image);
}
