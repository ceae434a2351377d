import {
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../test/builders';
import {findDuplicate, isValidName} from './newRestroom';

it.each([
  ['one character between spaces', '  a  ', false],
  ['two characters', 'WC', true],
  ['one emoji', '🚻', false],
  ['80 emoji', '🚻'.repeat(80), true],
  ['81 characters', 'a'.repeat(81), false],
])('validates a name of %s', (_, name, expected) => {
  expect(isValidName(name)).toBe(expected);
});

it('takes the nearest restroom within 25 m as the duplicate', () => {
  const nearest = createRestroom(offsetPosition(10));

  expect(
    findDuplicate([createRestroom(offsetPosition(24)), nearest], USER_POSITION),
  ).toBe(nearest);
});

it('finds no duplicate at 26 m', () => {
  expect(
    findDuplicate([createRestroom(offsetPosition(26))], USER_POSITION),
  ).toBeUndefined();
});
