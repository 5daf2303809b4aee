import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToFleetUser, userSchema } from './users';

test('a link whose rights are not a number grants no right', () => {
  const wrongValue = fc
    .oneof(fc.jsonValue(), fc.constant('4294967295'))
    .filter((value) => typeof value !== 'number');
  const property = fc.property(wrongValue, (rights) => {
    const { data } = userSchema.safeParse({
      _id: 'user//sam',
      name: 'sam',
      links: { 'mesh//office': { rights } },
    });
    const groupRights = data ? convertToFleetUser({ ...data, userGroups: [] }, new Map()).groupRights : {};
    expect(Object.values(groupRights).flat()).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
