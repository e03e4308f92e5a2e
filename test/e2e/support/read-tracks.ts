import type { Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input, type InputTrack } from 'mediabunny';

async function readTrack(track: InputTrack) {
  const timesMs: number[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    timesMs.push(packet.timestamp * 1000);
  }
  timesMs.sort((first, second) => first - second);
  return {
    packetCount: timesMs.length,
    durationMs: (await track.computeDuration()) * 1000,
    maxGapMs: Math.max(...timesMs.map((tMs, index) => tMs - (timesMs[index - 1] ?? 0))),
  };
}

/** Reads the timestamps of a file's tracks. A missing track is null. */
export async function readTracks(page: Page, uri: string) {
  const bytes = await page.evaluate((uri) => window.dev.services.disk.readFile(uri)!, uri);
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  return { video: video && (await readTrack(video)), audio: audio && (await readTrack(audio)) };
}
