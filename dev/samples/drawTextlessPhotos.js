import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

function drawTexture({ frequency, seed, top = 0, opacity = 1 }) {
    return `<filter id="texture${top}"><feTurbulence baseFrequency="${frequency}" numOctaves="3" seed="${seed}"/></filter>
        <rect y="${top}" width="100%" height="100%" opacity="${opacity}" filter="url(#texture${top})"/>`;
}

function drawShapes(count, drawShape) {
    return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

const SCENES = {
    sky: (seed) => `<rect width="100%" height="100%" fill="#9cf"/>${drawTexture({ frequency: 0.003, seed })}`,
    foliage: (seed) => `<rect width="100%" height="100%" fill="#141"/>${drawTexture({ frequency: 0.07, seed })}`,
    whiteWall: (seed) =>
        `<rect width="100%" height="100%" fill="#eee"/>${drawTexture({ frequency: 0.4, seed, opacity: 0.4 })}`,
    field: (
        seed,
    ) => `<rect width="100%" height="100%" fill="#cdf"/><rect y="450" width="100%" height="50%" fill="#330"/>
        ${drawTexture({ frequency: '0.2 0.03', seed, top: 540 })}`,
    night: (seed) => `<rect width="100%" height="100%" fill="#001"/>
        ${drawShapes(80, (index) => `<circle cx="${((index + seed) ** 2 * 37) % WIDTH}" cy="${((index + seed) ** 3 * 11) % HEIGHT}" r="${2 + (index % 9)}" fill="#fd8"/>`)}`,
    meal: (seed) => `<rect width="100%" height="100%" fill="#753"/>${drawTexture({ frequency: '0.004 0.1', seed })}
        <circle cx="600" cy="450" r="380" fill="#fafafa"/>
        ${drawShapes(60, (index) => `<circle cx="${380 + (((index + seed) * 173) % 440)}" cy="${230 + (((index + seed) ** 2 * 59) % 440)}" r="${15 + (index % 30)}" fill="hsl(${index * 2}, 70%, 40%)"/>`)}`,
    building: (seed) => `<rect width="100%" height="100%" fill="#ccc"/>
        ${drawShapes(120, (index) => `<rect x="${(index % 15) * 80 + (seed % 20)}" y="${Math.floor(index / 15) * 110 + 20}" width="50" height="70" fill="#345"/>`)}`,
};

/** JPEGs that stand in for camera photos: smooth, textured, bright and dark scenes, in both orientations. */
export async function drawTextlessPhotos(photoCount) {
    const scenes = Object.values(SCENES);
    const photos = [];
    for (let index = 0; index < photoCount; index += 1) {
        const svg = `<svg width="${WIDTH}" height="${HEIGHT}">${scenes[index % scenes.length](index)}</svg>`;
        photos.push(
            await sharp(Buffer.from(svg))
                .rotate(index % 2 === 0 ? 0 : 90)
                .jpeg()
                .toBuffer(),
        );
    }
    return photos;
}
