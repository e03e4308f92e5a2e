const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const { DETECTION_MODELS, readModelWeights } = require('./detection-models');

const ASSET_DIRECTORY = 'app/src/main/assets/detection-models';

async function writeModelAssets(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, ASSET_DIRECTORY);
  await mkdir(directory, { recursive: true });
  for (const model of DETECTION_MODELS) {
    await writeFile(path.join(directory, `${model.name}.tflite`), readModelWeights(model));
  }
  return config;
}

/** Copies the body and face models into the Android app's assets. iOS uses Vision instead. */
module.exports = function withDetectionModels(config) {
  return withDangerousMod(config, ['android', writeModelAssets]);
};
