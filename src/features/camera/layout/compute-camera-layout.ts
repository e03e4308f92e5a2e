import type { CameraLayout, CameraLayoutInput, CameraRegions } from './camera-layout';
import { computeLandscapeRegions } from './compute-landscape-regions';
import { computePortraitRegions } from './compute-portrait-regions';

function mirrorRegions(regions: CameraRegions, screenWidth: number): CameraRegions {
  const mirroredRegions = { ...regions };
  for (const name of Object.keys(regions) as (keyof CameraRegions)[]) {
    const rect = regions[name];
    mirroredRegions[name] = { ...rect, left: screenWidth - rect.left - rect.width };
  }
  return mirroredRegions;
}

/** The preview is never cropped, and the record button is always opposite the lens. */
export function computeCameraLayout(input: CameraLayoutInput): CameraLayout {
  const { screen, lensSide } = input;
  if (screen.width <= screen.height) {
    return { isLandscape: false, isMirrored: false, regions: computePortraitRegions(input) };
  }
  const regions = computeLandscapeRegions(input);
  return {
    isLandscape: true,
    isMirrored: lensSide === 'right',
    regions: lensSide === 'left' ? regions : mirrorRegions(regions, screen.width),
  };
}
