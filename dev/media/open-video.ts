import {
  ALL_FORMATS,
  BufferSource,
  Input,
  type InputVideoTrack,
  type VideoCodec,
} from 'mediabunny';

import type { VideoInfo } from '../../test/fakes/media/media-backend';

const CODECS: Partial<Record<VideoCodec, VideoInfo['codec']>> = { avc: 'h264', hevc: 'hevc' };

/** Rejects when `bytes` are not a video that this browser decodes. */
export async function openVideo(
  bytes: Uint8Array,
): Promise<{ track: InputVideoTrack; info: VideoInfo }> {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('The file has no video track');
  const codec = await track.getCodec();
  if (!codec || !(await track.canDecode())) {
    throw new Error(`This browser cannot decode codec=${String(codec)}`);
  }
  const { packetCount, averagePacketRate } = await track.computePacketStats();
  if (packetCount === 0) throw new Error('The video track has no frames');

  const info: VideoInfo = {
    durationMs: (await track.computeDuration()) * 1000,
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    fps: Math.round(averagePacketRate * 100) / 100,
    codec: CODECS[codec] ?? null,
    colorProfile: (await track.hasHighDynamicRange()) ? 'hdr10bit' : 'sdr',
    logGamut: null,
    hasAudio: (await input.getPrimaryAudioTrack()) !== null,
  };
  return { track, info };
}
