import { formatUtcOffset, shiftTargetTime } from '@seasick/core';

const NOW_MS = Date.parse('2027-06-10T14:40Z');

test.each([
  ['2027-06-12T09:00Z', 'now', '2027-06-10T14:00Z'],
  ['2027-06-10T14:00Z', 'hourBack', '2027-06-10T13:00Z'],
  ['2027-06-10T14:00Z', 'dayBack', '2027-06-09T14:00Z'],
  ['2027-06-16T14:00Z', 'dayForward', '2027-06-17T14:00Z'],
])('%s shifted by %s is %s', (target, shift, expected) => {
  expect(shiftTargetTime(Date.parse(target), shift, NOW_MS)).toBe(Date.parse(expected));
});

test.each([
  ['2027-06-09T14:00Z', 'hourBack'],
  ['2027-06-17T14:00Z', 'hourForward'],
])('%s shifted by %s leaves the horizon', (target, shift) => {
  expect(shiftTargetTime(Date.parse(target), shift, NOW_MS)).toBeNull();
});

test.each([
  [0, 'UTC'],
  [780, 'UTC+13'],
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('an offset of %d minutes shows as %s', (utcOffsetMin, expected) => {
  expect(formatUtcOffset(utcOffsetMin)).toBe(expected);
});
