import { computeMinFreeBytes, computeRemainingSec } from './recording-limits';

it('reserves 200 MB at an ordinary bit rate', () => {
  expect(computeMinFreeBytes(25_000_000)).toBe(200_000_000);
});

it('reserves 10 s of data at a high bit rate', () => {
  expect(computeMinFreeBytes(800_000_000)).toBe(1_000_000_000);
});

it('leaves the reserve out of the remaining time', () => {
  expect(computeRemainingSec(260_000_000, 8_000_000)).toBe(60);
});
