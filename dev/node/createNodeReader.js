import { createEngine } from '../../reader/engine/createEngine';
import { readEngineAssets } from '../../scripts/readEngineAssets';
import { decodeImage } from './decodeImage';

/** The engine that ships, hosted in this process. */
export function createNodeReader() {
    return createEngine({ assets: readEngineAssets(), decodeImage });
}
