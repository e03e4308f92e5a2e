import Aperture from 'lucide-react-native/icons/aperture';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { classifyResolution } from '@/domain/capture-format/classify-resolution';
import { isProResCodec } from '@/domain/capture-format/is-prores-codec';
import type { FeatureListItem } from '@/ui/feature-list';
import type { CameraCapabilities } from '@capture-engine/contract';

/** Joins the names whose value is true as `A, B and C`. Returns an empty string for none. */
function joinSupportedNames(supportByName: Record<string, boolean>): string {
  const names = Object.keys(supportByName).filter((name) => supportByName[name]);
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}

function describeManualControl({ lenses }: CameraCapabilities): FeatureListItem {
  const hasDials = lenses.some(
    (lens) =>
      lens.supportsManualExposure || lens.supportsManualWhiteBalance || lens.supportsManualFocus,
  );
  if (!hasDials) return { icon: Aperture, title: 'Timelapse intervals', text: 'Set your own pace' };

  const text = joinSupportedNames({
    Dials: true,
    'long shutter': lenses.some(
      (lens) => lens.supportsManualExposure && lens.photo.maxLongShutterSec >= 1,
    ),
    'timelapse intervals': true,
  });
  return { icon: Aperture, title: 'Manual control', text };
}

function describeFormats({ lenses }: CameraCapabilities): FeatureListItem | null {
  const formats = lenses.flatMap((lens) => lens.videoFormats);
  const videoNames = joinSupportedNames({
    Log: formats.some((format) => format.colorProfiles.includes('log')),
    ProRes: formats.some((format) => format.codecs.some(isProResCodec)),
    'Open Gate': formats.some((format) => classifyResolution(format) === 'full_sensor'),
  });
  const photoNames = joinSupportedNames({
    '48 MP': lenses.some((lens) => lens.photo.supportsHighResolution),
    RAW: lenses.some((lens) => lens.photo.supportsRaw),
  });

  if (videoNames) {
    const text = photoNames ? `Plus ${photoNames} photos` : 'More room to edit';
    return { icon: Film, title: videoNames, text };
  }
  if (photoNames)
    return { icon: ImageIcon, title: `${photoNames} photos`, text: 'More room to edit' };
  return null;
}

function describeModes(capabilities: CameraCapabilities): FeatureListItem | null {
  const hasDual = capabilities.multiCameraLensPairs.length > 0;
  const hasCinematic = capabilities.cinematicLenses.length > 0;
  if (!hasDual && !hasCinematic) return null;

  const benefits = joinSupportedNames({ 'both cameras': hasDual, 'shallow focus': hasCinematic });
  return {
    icon: PictureInPicture,
    title: joinSupportedNames({ Dual: hasDual, Cinematic: hasCinematic }),
    text: `Film with ${benefits}`,
  };
}

/** Lists what Pro unlocks on this phone. With null `capabilities`, lists what every phone gets. */
export function listProFeatures(
  capabilities: CameraCapabilities | null,
  isVoiceAvailable: boolean,
): FeatureListItem[] {
  const commonFeatures = [
    { icon: InfinityIcon, title: 'Unlimited Follow', text: 'A vertical from every take' },
    {
      icon: ScrollText,
      title: 'Teleprompter',
      text: isVoiceAvailable ? 'Scrolls as you speak' : 'Scrolls at your pace',
    },
  ];
  if (!capabilities) return commonFeatures;

  return [
    ...commonFeatures,
    describeManualControl(capabilities),
    describeFormats(capabilities),
    describeModes(capabilities),
  ].filter((feature) => feature !== null);
}
