import type { Take } from '@/domain/take/take';

import { buildFollowPlan } from './build-follow-plan';
import { sampleKeyframes } from '../../../test/fakes/media/sample-keyframes';
import { buildTestTake } from '../../../test/support/domain/build-test-take';
import { runGenerator } from '../../../test/support/domain/run-generator';

function buildPlan(overrides: Partial<Take>, cropPath = [{ tMs: 0, centerX: 0.5 }]) {
  const take = buildTestTake(overrides);
  return runGenerator(
    buildFollowPlan({ take, sourceUri: 'source', cropPath, colorTableUri: null }),
  );
}

it.each([
  [1920, 1080, { width: 1080, height: 1920 }],
  [3840, 2160, { width: 1080, height: 1920 }],
  [4032, 3024, { width: 1440, height: 2560 }],
])('renders a %dx%d source at %o', (width, height, expectedSize) => {
  expect(buildPlan({ width, height })).toMatchObject(expectedSize);
});

it('crops an Open Gate source at its full height', () => {
  const { keyframeValues } = buildPlan({ width: 4032, height: 3024 }).layers[0]!;

  expect(sampleKeyframes(keyframeValues, 0).sourceRect).toEqual({
    x: 0.2890625,
    y: 0,
    width: 0.421875,
    height: 1,
  });
});

it('keeps every keyframe of a long crop path', () => {
  const cropPath = Array.from({ length: 501 }, (_, index) => ({ tMs: index * 100, centerX: 0.5 }));

  expect(buildPlan({}, cropPath).layers[0]!.keyframeValues).toHaveLength(5010);
});

it.each([
  ['h264', 'h264'],
  ['hevc', 'hevc'],
  ['prores_hq', 'hevc'],
] as const)('encodes a %s source as %s', (codec, expectedCodec) => {
  expect(buildPlan({ codec }).codec).toBe(expectedCodec);
});

it.each([
  ['hdr10bit', true],
  ['log', false],
] as const)('gives a %s source isHdr=%s', (colorProfile, expected) => {
  expect(buildPlan({ colorProfile }).isHdr).toBe(expected);
});

it('encodes HDR as HEVC even from an H.264 source', () => {
  expect(buildPlan({ codec: 'h264', colorProfile: 'hdr10bit' }).codec).toBe('hevc');
});

it('keeps the sound of the source', () => {
  expect(buildPlan({}).audioSources).toEqual([{ sourceUri: 'source', startMs: 0 }]);
});
