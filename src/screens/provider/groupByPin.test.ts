import { groupByPin } from './groupByPin';

const point = { lat: 35.34, lng: 25.14 };
const pointOneKmNorth = { lat: 35.35, lng: 25.14 };

test('groups items whose pins would overlap', () => {
  expect(groupByPin([point, pointOneKmNorth], 0.2)).toHaveLength(1);
});

test('separates them when the map is zoomed in', () => {
  expect(groupByPin([point, pointOneKmNorth], 0.01)).toHaveLength(2);
});

test('groups items on one point at any zoom', () => {
  expect(groupByPin([point, { ...point }], 0.0001)).toHaveLength(1);
});
