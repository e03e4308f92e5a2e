import type { RecordingOptions, TimelapseOptions } from '@capture-engine/contract';

import type { CameraDependencies } from './camera-dependencies';
import { type CameraState, getCameraView } from './camera-state';
import type { CaptureSession, ResolvedSource } from './validate-configuration';
import { countTimelapseFrames } from '../media/count-timelapse-frames';
import type { CameraView, VideoWriter } from '../media/media-backend';

export interface RecordingOutput extends Pick<VideoWriter, 'encodeFrames'> {
  /** Makes the take durable up to `durationMs`. */
  write(durationMs: number, isFinal: boolean): Promise<void>;
  close(): Promise<void>;
}

function openImageSequence(
  { process, disk, media }: CameraDependencies,
  timelapse: TimelapseOptions,
  getView: () => CameraView,
): RecordingOutput {
  const directoryUri = timelapse.imageSequenceDirectoryUri.replace(/\/?$/, '/');
  let frameCount = 0;

  return {
    close: () => Promise.resolve(),
    async write(durationMs) {
      for (; frameCount < countTimelapseFrames(timelapse, durationMs); frameCount += 1) {
        const uri = `${directoryUri}${String(frameCount).padStart(6, '0')}.jpg`;
        const { bytes } = await media.capturePhoto(getView());
        await process.commitWrite(`write ${uri}`, () => disk.writeFile(uri, bytes));
      }
    },
  };
}

/** Opens the one or two outputs of a recording. */
export async function openRecordingOutputs(
  dependencies: CameraDependencies,
  state: CameraState,
  session: CaptureSession,
  { outputUri, secondaryOutputUri, timelapse }: RecordingOptions,
): Promise<RecordingOutput[]> {
  const { process, disk, media, phone, storage } = dependencies;
  const { fps, codec, colorProfile, isAudioEnabled } = session.configuration;
  const { orientation } = state.controls;
  const { secondary } = session;
  const getPrimary = () => (state.session ?? session).primary;
  const getView = (source: ResolvedSource) =>
    getCameraView({ ...state, controls: { ...state.controls, orientation } }, source);

  async function openVideo(uri: string, getSource: () => ResolvedSource): Promise<RecordingOutput> {
    const { width, height } = getView(getSource());
    const logGamut = colorProfile === 'log' ? getSource().format.logGamut : null;
    const hasAudio = isAudioEnabled && !timelapse;
    await process.commitWrite(`create ${uri}`, () => disk.writeFile(uri, ''));
    const writer = await media.startVideoWriter({
      format: { width, height, fps, codec, colorProfile, logGamut, hasAudio },
      timelapse,
      getView: () => getView(getSource()),
    });

    return {
      encodeFrames: writer.encodeFrames,
      close: () => writer.close(),
      async write(durationMs, isFinal) {
        const bytes = await (isFinal
          ? writer.finishFile(durationMs)
          : writer.flushFragment(durationMs));
        if (!storage.isReachable(uri)) return;
        await process.commitWrite(`append ${uri}`, () => disk.appendFile(uri, bytes));
      },
    };
  }

  if (timelapse && phone.platform === 'android') {
    return [openImageSequence(dependencies, timelapse, () => getView(getPrimary()))];
  }
  const outputs = [openVideo(outputUri, getPrimary)];
  if (secondaryOutputUri && secondary) outputs.push(openVideo(secondaryOutputUri, () => secondary));
  return Promise.all(outputs);
}
