import type { CameraCapabilities } from '@capture-engine/contract';

import { listProFeatures } from './list-pro-features';
import { PHONES } from '../../../test/fakes/phones/phones';

function listTitles(capabilities: CameraCapabilities | null) {
  return listProFeatures(capabilities, true).map(({ title }) => title);
}

describe('listProFeatures', () => {
  it('lists every feature on a recent Pro phone', () => {
    expect(listTitles(PHONES.pro.capabilities)).toEqual([
      'Unlimited Follow',
      'Teleprompter',
      'Manual control',
      'Log, ProRes and Open Gate',
      'Dual and Cinematic',
    ]);
  });

  it('omits the formats and modes that an old phone lacks', () => {
    expect(listTitles(PHONES.old.capabilities)).toEqual([
      'Unlimited Follow',
      'Teleprompter',
      'Manual control',
    ]);
  });

  it('names Dual alone on a phone without Cinematic', () => {
    expect(listTitles({ ...PHONES.pro.capabilities, cinematicLenses: [] })).toContain('Dual');
  });

  it('lists no camera feature while the capabilities are unknown', () => {
    expect(listTitles(null)).toEqual(['Unlimited Follow', 'Teleprompter']);
  });

  it('describes a fixed pace when speech recognition is unavailable', () => {
    expect(listProFeatures(null, false)[1]?.text).toBe('Scrolls at your pace');
  });
});
