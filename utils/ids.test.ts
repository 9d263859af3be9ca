import { z } from 'zod';

import { createId } from '@/utils/ids';

it('creates a UUIDv7', () => {
  expect(z.uuidv7().safeParse(createId()).success).toBe(true);
});

it('starts with the current time in milliseconds', () => {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0x017f22e279b0);
  const id = createId();
  nowSpy.mockRestore();

  expect(id).toMatch(/^017f22e2-79b0-7/);
});
