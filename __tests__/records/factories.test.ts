import * as z from 'zod';
import { createId } from '../../src/records/factories';

it('creates a version 7 UUID', () => {
  expect(z.uuidv7().safeParse(createId()).success).toBe(true);
});

it('creates ids that sort by their time', () => {
  const ids = [0xf, 0x10, 0xffff, 0x10000, Date.now()].map(timeMs =>
    createId(timeMs),
  );

  expect([...ids].sort()).toEqual(ids);
});

it('creates distinct ids within one millisecond', () => {
  const ids = Array.from({ length: 10_000 }, () => createId(0));

  expect(new Set(ids).size).toBe(10_000);
});
