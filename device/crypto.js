import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

export const crypto = {
    createId: () => randomUUID(),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    hashSha256: async (bytes) => bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
};
