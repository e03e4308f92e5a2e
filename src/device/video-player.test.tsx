import { render } from '@testing-library/react-native';
import { type TimeUpdateEventPayload, VideoView } from 'expo-video';
import { AppState, type AppStateStatus } from 'react-native';

import { VideoPlayer } from './video-player';

// The player is the one that expo-video publishes for Jest; the view only exposes it.
jest.mock('expo-video', () => ({
  ...jest.requireActual<object>('expo-video'),
  VideoView: jest.fn(() => null),
}));

function getPlayer() {
  return jest.mocked(VideoView).mock.lastCall![0].player!;
}

it('opens another uri at initialTimeMs', async () => {
  const view = await render(<VideoPlayer uri="file:///a.mov" isPlaying />);

  await view.rerender(<VideoPlayer uri="file:///b.mov" isPlaying initialTimeMs={2500} />);

  expect(getPlayer()).toMatchObject({ currentTime: 2.5, playing: true });
});

it('pauses when isPlaying becomes false', async () => {
  const view = await render(<VideoPlayer uri="file:///a.mov" isPlaying />);

  await view.rerender(<VideoPlayer uri="file:///a.mov" isPlaying={false} />);

  expect(getPlayer().playing).toBe(false);
});

it('resumes on return from the background', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  await render(<VideoPlayer uri="file:///a.mov" isPlaying />);
  const emitStatus = addEventListener.mock.lastCall![1] as (status: AppStateStatus) => void;
  emitStatus('background');
  getPlayer().pause();

  emitStatus('active');

  expect(getPlayer().playing).toBe(true);
});

it.each([
  { isPlaying: true, expectedCalls: [[1500]] },
  { isPlaying: false, expectedCalls: [] },
])(
  'reports the time only while playing: isPlaying=$isPlaying',
  async ({ isPlaying, expectedCalls }) => {
    const onTimeUpdate = jest.fn();
    await render(
      <VideoPlayer uri="file:///a.mov" isPlaying={isPlaying} onTimeUpdate={onTimeUpdate} />,
    );

    getPlayer().emit('timeUpdate', { currentTime: 1.5 } as TimeUpdateEventPayload);

    expect(onTimeUpdate.mock.calls).toEqual(expectedCalls);
  },
);
