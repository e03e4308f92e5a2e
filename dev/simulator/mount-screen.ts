import type { Metrics } from 'react-native-safe-area-context';
import { createStore, type StoreApi } from 'zustand';

import type { ImageSize } from '@capture-engine/contract';

import { computeScreenMetrics, isPhoneSized } from './screen-metrics';
import type { FakeServices } from '../../test/fakes/create-fake-services';

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`public/index.html has no element with id=${id}`);
  return element;
}

function getWindowSize(): ImageSize {
  return {
    width: document.documentElement.clientWidth,
    height: document.documentElement.clientHeight,
  };
}

/** Keeps the phone's element, safe area and gravity in step with the browser window. */
export function mountScreen({ display, motion }: FakeServices): StoreApi<Metrics> {
  const phoneElement = getElement('phone');
  const measureScreen = (): Metrics =>
    computeScreenMetrics(getWindowSize(), display.getOrientation());
  const screenMetrics = createStore(measureScreen);

  function updateScreen(): void {
    const metrics = measureScreen();
    document.body.classList.toggle('desktop', !isPhoneSized(getWindowSize()));
    phoneElement.className = display.getOrientation();
    phoneElement.style.width = `${metrics.frame.width}px`;
    phoneElement.style.height = `${metrics.frame.height}px`;
    screenMetrics.setState(metrics);
  }

  function handleResize(): void {
    const size = getWindowSize();
    if (isPhoneSized(size))
      motion.setOrientation(size.width > size.height ? 'landscape_left' : 'portrait');
    updateScreen();
  }

  display.addOrientationListener(updateScreen);
  window.addEventListener('resize', handleResize);
  handleResize();
  return screenMetrics;
}
