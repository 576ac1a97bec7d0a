import { expect } from 'vitest';

/** A released answer, with its positions only as exact as pings are stored. */
export const toTheCentimetre = (answer: object) =>
  JSON.parse(JSON.stringify(answer), (key, value) =>
    key === 'lat' || key === 'lng' ? expect.closeTo(value, 6) : value,
  );
