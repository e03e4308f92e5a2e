import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import { DETECTION_MODELS, readModelWeights } from './detection-models';
import withDetectionModels from './with-detection-models';

const PERSON_DETECTOR_PATH = path.join(
  __dirname,
  '../modules/capture-engine/android/src/main/java/expo/modules/captureengine/detection/PersonDetector.kt',
);

describe('withDetectionModels', () => {
  let projectRoot: string;

  beforeAll(async () => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'detection-models-'));
    const config = withDetectionModels({ name: 'app', slug: 'app' });
    await compileModsAsync(config, { projectRoot, platforms: ['android'] });
  });

  afterAll(() => rmSync(projectRoot, { recursive: true }));

  describe.each([
    { assetPath: 'detection-models/body.tflite', sizeBytes: 9_987_728 },
    { assetPath: 'detection-models/face.tflite', sizeBytes: 1_083_984 },
  ])('$assetPath', ({ assetPath, sizeBytes }) => {
    it('is written to the assets', () => {
      const filePath = path.join(projectRoot, 'android/app/src/main/assets', assetPath);

      expect(statSync(filePath).size).toBe(sizeBytes);
    });

    it('is the path that the detector loads', () => {
      expect(readFileSync(PERSON_DETECTOR_PATH, 'utf8')).toContain(`"${assetPath}"`);
    });
  });
});

describe('readModelWeights', () => {
  it.each(DETECTION_MODELS)('rejects $name weights that differ by one byte', (model) => {
    expect(() => readModelWeights({ ...model, byteOffset: model.byteOffset + 1 })).toThrow(
      `expected ${model.sha256}`,
    );
  });
});
