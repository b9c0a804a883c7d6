import { scryptSync } from 'node:crypto';
import { createChromiumPageOpener } from '../../dev/node/createChromiumPageOpener';
import { createScryptClient } from '../../device/scrypt/createScryptClient';
import { expect, test } from './support/fixtures';

const PASSPHRASE = 'รหัส "ลับ" \\ </script> 🐷';
const SALT = Uint8Array.of(0, 127, 128, 255);
const COST = { N: 2 ** 12, r: 8, p: 1 };

test('the phone’s scrypt page derives the same key as Node', async ({ context }) => {
    const scrypt = createScryptClient(createChromiumPageOpener(context, 'scryptPage.html', 'android'));

    const key = await scrypt(PASSPHRASE, SALT, { ...COST, dkLen: 32 });

    expect([...key]).toEqual([...scryptSync(PASSPHRASE, SALT, 32, COST)]);
});
