import '../../../../test/support/setup/unmock-reanimated';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Settings } from '@/domain/settings/settings';
import { AppProviders } from '@/features/root/app-providers';

import { ScrollingScript } from './scrolling-script';
import { advanceTime } from '../../../../test/support/screens/advance-time';
import { launchTeleprompter } from '../../../../test/support/workflows/launch-teleprompter';

/** 10 words, which take 5 s. */
const BODY = 'Last year I filmed everything twice, once wide, once upright.';
const TWO_LINES = ['\u200ELast year I filmed everything twice, ', 'once wide, once upright.'];
const FIVE_LINES = [
  '\u200ELast ',
  'year I filmed ',
  'everything twice, ',
  'once wide, once ',
  'upright.',
];

// The declared type is that of the stub which Reanimated exports outside Jest.
const readAnimatedStyle = getAnimatedStyle as unknown as (element: unknown) => {
  transform: [{ translateY: number }];
};

/** Reports `lines` as the phone's text layout does, and resolves at the end of the countdown. */
async function startRehearsal(lines: string[], lineHeight: number, settings: Partial<Settings>) {
  const app = await launchTeleprompter({ body: BODY, settings });
  await render(
    <AppProviders services={app.services} workflows={app}>
      <GestureHandlerRootView>
        <ScrollingScript script={app.getState().script} readingLineY={50} style={null} />
      </GestureHandlerRootView>
    </AppProviders>,
  );
  await fireEvent(screen.getByTestId('script-block'), 'layout', {
    nativeEvent: { layout: { height: lines.length * lineHeight } },
  });
  await fireEvent(screen.getByText(`\u200E${BODY}`), 'textLayout', {
    nativeEvent: { lines: lines.map((text) => ({ text })) },
  });
  await act(() => app.teleprompter.togglePlayback());
  await advanceTime(3000);
  return app;
}

function getScrollDistance(): number {
  return -readAnimatedStyle(screen.getByTestId('script-block')).transform[0].translateY;
}

it.each([
  { teleprompterFontSize: 16, lineHeight: 20, lines: TWO_LINES, textHeight: 40 },
  { teleprompterFontSize: 40, lineHeight: 51, lines: FIVE_LINES, textHeight: 255 },
])(
  'scrolls $teleprompterFontSize-point text to its end within 2% of the read time',
  async ({ teleprompterFontSize, lineHeight, lines, textHeight }) => {
    await startRehearsal(lines, lineHeight, { teleprompterFontSize });

    await advanceTime(4900);
    expect(getScrollDistance()).toBeLessThan(textHeight);
    await advanceTime(200);
    expect(getScrollDistance()).toBeGreaterThan(textHeight - 1);
  },
);

it('rests on the measured line of the next word in Voice', async () => {
  const { services } = await startRehearsal(FIVE_LINES, 30, { teleprompterMode: 'voice' });

  await act(() => services.speechRecognizer.emitTranscript('last year I filmed'));
  await advanceTime(1000);

  expect(getScrollDistance()).toBeCloseTo(60);
});
