import type { Action } from './screen-state';
import { addScripts } from '../../e2e/support/scripts';

export const addSampleScripts: Action = (page) =>
  addScripts(page, {
    'One take, two videos':
      'Last year I filmed everything twice. Once wide, and once upright. Today I will show you how one take gives you both, with no editing at all. [smile] Put the phone on a tripod, press record, and walk into the picture.',
    'Rope drills':
      'Stand a little wider than your shoulders, knees soft, and keep the waves small until your breathing settles.',
    'Lake walk voice-over':
      'We left the car at six, while the valley was still in shadow, and reached the water just before the sun did.',
  });
