import { expect, test } from 'vitest';
import { BOUNDARIES, districtAt } from './boundaries';
import { DISTRICT_IDS, DISTRICTS, findDistrict } from './districts';
import { DIVISIONS } from './divisions';

test('the tables and the map hold the same 25 districts', () => {
  expect(DISTRICTS.map((each) => each.id)).toEqual(DISTRICT_IDS);
  expect(BOUNDARIES.map((each) => each.id)).toEqual(DISTRICT_IDS);
});

test('every main town and division centre resolves to its own district', () => {
  expect(DIVISIONS).toHaveLength(339);
  expect(DISTRICTS.filter((each) => districtAt(each.town) !== each.id)).toEqual([]);
  expect(DIVISIONS.filter((each) => districtAt(each) !== each.district)).toEqual([]);
});

test('a place abroad has no district', () => {
  expect(districtAt({ lat: 51.5, lon: -0.1 })).toBeNull();
  expect(districtAt({ lat: 9.288, lon: 79.313 })).toBeNull();
});

test.each([
  [' NUWARA  eliya ', 'nuwara-eliya'],
  ['Rathnapura', 'ratnapura'],
  ['ත්රිකුණාමලය', 'trincomalee'],
  ['மாத்தளை', 'matale'],
  ['Matar', null],
])('%s is %s', (typed, id) => {
  expect(findDistrict(typed)).toBe(id);
});
