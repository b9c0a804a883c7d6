import { createHash } from 'node:crypto';
import { MIGRATIONS } from '../../database/migrations';

const EXPECTED_CHECKSUMS = ['6d891685bde93ea90844631a9faab36d6c1ed045229d0aeee51428b5cadc0738'];

// Editing a released script would leave existing databases without the change. Append a new script and its checksum.
test('released migration scripts are unchanged', () => {
    const checksums = MIGRATIONS.map((script) => createHash('sha256').update(script).digest('hex'));

    expect(checksums).toEqual(EXPECTED_CHECKSUMS);
});
