import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readFixture(name: string) {
  return { name, content: readFileSync(join(__dirname, '../fixtures', name)) };
}
