const SAMPLE_RATE = 48_000;
const CHANNEL_COUNT = 2;
const GRAIN_LENGTH = 2400;

export interface AudioClip {
  buffer: AudioBuffer;
  /** Negative for a clip that started before the mix. */
  startMs: number;
  isLooping?: boolean;
}

function createBuffer(length: number): AudioBuffer {
  return new AudioBuffer({ length, numberOfChannels: CHANNEL_COUNT, sampleRate: SAMPLE_RATE });
}

export function decodeAudio(fileBytes: Uint8Array): Promise<AudioBuffer> {
  // decodeAudioData detaches its argument, so it gets a copy.
  return new OfflineAudioContext(CHANNEL_COUNT, 1, SAMPLE_RATE).decodeAudioData(
    fileBytes.slice().buffer,
  );
}

/** An endless, quiet sine tone. `frequencyHz` is an integer, so the loop has no click. */
export function createTone(frequencyHz: number): AudioClip {
  const buffer = new AudioBuffer({ length: SAMPLE_RATE, sampleRate: SAMPLE_RATE });
  const samples = Float32Array.from(
    { length: SAMPLE_RATE },
    (_, index) => 0.01 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  buffer.copyToChannel(samples, 0);
  return { buffer, startMs: 0, isLooping: true };
}

export function mixAudio(clips: AudioClip[], durationMs: number): Promise<AudioBuffer> {
  const length = Math.max(1, Math.round((durationMs / 1000) * SAMPLE_RATE));
  const context = new OfflineAudioContext(CHANNEL_COUNT, length, SAMPLE_RATE);
  for (const { buffer, startMs, isLooping } of clips) {
    const source = new AudioBufferSourceNode(context, { buffer, loop: isLooping });
    source.connect(context.destination);
    const offsetSec = Math.max(0, -startMs / 1000);
    source.start(Math.max(0, startMs / 1000), isLooping ? offsetSec % buffer.duration : offsetSec);
  }
  return context.startRendering();
}

/** Changes the speed of a `mixAudio` result and keeps its pitch, by overlap-add of Hann windows. */
export function stretchAudio(source: AudioBuffer, speed: number): AudioBuffer {
  if (speed === 1) return source;
  const result = createBuffer(Math.ceil(source.length / speed));
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const input = source.getChannelData(channel);
    const output = result.getChannelData(channel);
    for (let start = 0; start < output.length; start += GRAIN_LENGTH / 2) {
      const inputStart = Math.round(start * speed);
      const grain = output.subarray(start, start + GRAIN_LENGTH);
      grain.forEach((value, index) => {
        const gain = Math.sin((Math.PI * index) / GRAIN_LENGTH) ** 2;
        grain[index] = value + gain * (input[inputStart + index] ?? 0);
      });
    }
  }
  return result;
}
