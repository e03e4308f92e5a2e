import { doRectsOverlap, type Rect } from '@/ui/rect';

import type { CameraLayoutInput, CameraRegions } from './camera-layout';
import { computeCameraLayout } from './compute-camera-layout';

type RegionName = keyof CameraRegions;

const TOOLS: RegionName[] = [
  'settingsButton',
  'scopesButton',
  'teleprompterButton',
  'selfTimerButton',
];
const CONTROLS: RegionName[] = [
  ...TOOLS,
  'recordButton',
  'lastTakeButton',
  'libraryButton',
  'flipButton',
  'lensSwitcher',
  'modeChips',
  'monitor',
  'content',
];
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** In portrait. `cutoutInset` is also the inset of both sides in landscape. */
const SCREENS = [
  { width: 375, height: 667, cutoutInset: 0, bottomInset: 0 },
  { width: 375, height: 812, cutoutInset: 50, bottomInset: 34 },
  { width: 393, height: 852, cutoutInset: 59, bottomInset: 34 },
  { width: 412, height: 915, cutoutInset: 32, bottomInset: 48 },
  { width: 440, height: 956, cutoutInset: 62, bottomInset: 34 },
];

const LANDSCAPE: CameraLayoutInput = {
  screen: { width: 852, height: 393 },
  insets: { top: 0, right: 59, bottom: 21, left: 59 },
  lensSide: 'left',
  frameAspectRatio: 16 / 9,
  isTeleprompterVisible: false,
};

const INPUTS = SCREENS.flatMap(
  ({ width, height, cutoutInset, bottomInset }): CameraLayoutInput[] => {
    const landscape = {
      ...LANDSCAPE,
      screen: { width: height, height: width },
      insets: { top: 0, right: cutoutInset, bottom: Math.min(bottomInset, 21), left: cutoutInset },
    };
    const portraitInsets = { ...NO_INSETS, top: cutoutInset, bottom: bottomInset };
    return [
      { ...LANDSCAPE, screen: { width, height }, insets: portraitInsets },
      landscape,
      { ...landscape, lensSide: 'right' },
    ];
  },
)
  .flatMap((input) => [input, { ...input, frameAspectRatio: 4 / 3 }])
  .flatMap((input) => [input, { ...input, isTeleprompterVisible: true }]);

function isOnScreen({ left, top, width, height }: Rect, { screen }: CameraLayoutInput) {
  const overflows = [-left, -top, left + width - screen.width, top + height - screen.height];
  return Math.max(...overflows) < 0.01;
}

describe.each(INPUTS)(
  '$screen.width×$screen.height, lensSide=$lensSide, frameAspectRatio=$frameAspectRatio, isTeleprompterVisible=$isTeleprompterVisible',
  (input) => {
    const { regions } = computeCameraLayout(input);
    const names: RegionName[] = input.isTeleprompterVisible
      ? [...CONTROLS, 'teleprompter']
      : CONTROLS;

    it('keeps an open dial clear of the record button, the monitor and the text', () => {
      const dialRegions = computeCameraLayout({ ...input, isDialOpen: true }).regions;
      const keptNames: RegionName[] = ['recordButton', 'monitor', 'content', 'teleprompter'];

      expect(
        keptNames.filter((name) => doRectsOverlap(dialRegions[name], dialRegions.dial)),
      ).toEqual([]);
    });

    it('keeps the recording timer clear of the controls of a take', () => {
      const dialRegions = computeCameraLayout({ ...input, isDialOpen: true }).regions;
      const takeNames: RegionName[] = ['recordButton', 'flipButton', 'monitor', 'dial'];

      expect(
        takeNames.filter((name) => doRectsOverlap(dialRegions[name], dialRegions.recordingTimer)),
      ).toEqual([]);
    });

    it('shows the whole frame across the short edge of the screen', () => {
      const { width, height } = regions.preview;
      const shortEdge = Math.min(input.screen.width, input.screen.height);

      expect(Math.min(width, height)).toBeCloseTo(shortEdge);
      expect(Math.max(width, height)).toBeCloseTo(shortEdge * input.frameAspectRatio);
    });

    it('keeps every region on the screen', () => {
      const allNames = Object.keys(regions) as RegionName[];

      expect(allNames.filter((name) => !isOnScreen(regions[name], input))).toEqual([]);
    });

    it('overlaps no two controls', () => {
      const overlappingNames = names.filter((name) =>
        names.some((other) => other !== name && doRectsOverlap(regions[name], regions[other])),
      );

      expect(overlappingNames).toEqual([]);
    });

    it('makes every control at least 44 points square', () => {
      const isTooSmall = ({ width, height }: Rect) => Math.min(width, height) < 44;

      expect(names.filter((name) => isTooSmall(regions[name]))).toEqual([]);
    });
  },
);

it.each([
  ['left', 769],
  ['right', 11],
] as const)('puts the record button opposite lensSide=%s', (lensSide, expectedLeft) => {
  const { regions } = computeCameraLayout({ ...LANDSCAPE, lensSide });

  expect(regions.recordButton.left).toBe(expectedLeft);
});

it.each([
  ['Dynamic Island', 59, { left: 11, top: 133, width: 37, height: 127 }],
  ['notch', 47, { left: 0, top: 91, width: 34, height: 211 }],
])('keeps the tools clear of a %s', (_, inset, cutout) => {
  const insets = { ...NO_INSETS, left: inset, right: inset };

  const { regions } = computeCameraLayout({ ...LANDSCAPE, insets });

  expect(TOOLS.filter((name) => doRectsOverlap(regions[name], cutout))).toEqual([]);
});

it('keeps the record button clear of a navigation bar', () => {
  const insets = { ...NO_INSETS, left: 32, right: 48 };

  expect(computeCameraLayout({ ...LANDSCAPE, insets }).regions.recordButton.left).toBe(721);
});
