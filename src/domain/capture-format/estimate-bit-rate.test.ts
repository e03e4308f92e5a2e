import { estimateBitRate } from './estimate-bit-rate';

const UHD_30 = { width: 3840, height: 2160, fps: 30, colorProfile: 'sdr' } as const;

it('estimates about 26 Mbit/s for HEVC at 4K 30', () => {
  expect(estimateBitRate({ ...UHD_30, codec: 'hevc' }) / 1e6).toBeCloseTo(26, 0);
});

it('scales ProRes in proportion to the pixel rate', () => {
  expect(estimateBitRate({ ...UHD_30, codec: 'prores_hq' })).toBe(880_000_000);
});

it('adds a quarter for 10-bit HEVC', () => {
  const format = { width: 1920, height: 1080, fps: 30, codec: 'hevc' } as const;

  expect(estimateBitRate({ ...format, colorProfile: 'hdr10bit' })).toBe(10_625_000);
});
