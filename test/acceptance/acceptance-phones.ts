import type { FakePhone } from '../fakes/phones/fake-phone';
import { PHONES } from '../fakes/phones/phones';

/** Each acceptance check runs with the capabilities of an iPhone and of an Android phone. */
export const ACCEPTANCE_PHONES = [PHONES.pro, PHONES.android];

/** Returns `phone` without the formats that can record at `fps`. */
export function removeFrameRate(phone: FakePhone, fps: number): FakePhone {
  const lenses = phone.capabilities.lenses.map((lens) => ({
    ...lens,
    videoFormats: lens.videoFormats.filter(({ frameRates }) => !frameRates.includes(fps)),
  }));
  return { ...phone, capabilities: { ...phone.capabilities, lenses } };
}
