const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

/** Apache-2.0 weights by Google. Only these bytes of the two packages are used, never their code. */
const DETECTION_MODELS = [
  {
    name: 'body',
    // The package's asset archive, in which SSD MobileNetV2 follows its label file.
    sourcePath: require.resolve('@mediapipe/objectron/objectron_solution_packed_assets.data'),
    byteOffset: 184,
    sha256: 'd0a5255bf8c4f5a0bc4240741a76c41d5e939f7655078f945f50ab53a9375da6',
  },
  {
    name: 'face',
    sourcePath: require.resolve('@mediapipe/face_detection/face_detection_full_range.tflite'),
    byteOffset: 0,
    sha256: '99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3',
  },
];

/**
 * Returns the bytes of a model. Other weights would need other anchors and thresholds.
 * @param {(typeof DETECTION_MODELS)[number]} model
 */
function readModelWeights({ sourcePath, byteOffset, sha256 }) {
  const weights = readFileSync(sourcePath).subarray(byteOffset);
  const actualSha256 = createHash('sha256').update(weights).digest('hex');
  if (actualSha256 !== sha256) {
    throw new Error(`The model in ${sourcePath} has sha256=${actualSha256}; expected ${sha256}`);
  }
  return weights;
}

module.exports = { DETECTION_MODELS, readModelWeights };
