import { computePhotoCrop } from '@/domain/modes/compute-photo-crop';
import { getOutputKind } from '@/domain/modes/get-output-kind';
import { getTakeFilePath } from '@/domain/take/take-paths';
import { getCenterX } from '@/domain/tracking/box-geometry';
import type { ProcessingStep } from '@/workflows/processing/processing-step';
import { readTakeLog } from '@/workflows/takes/take-logs';

/** The 9:16 copy of a landscape photo. It is never charged to the quota. */
export const photoCopyStep: ProcessingStep = {
  name: 'photo-copy',
  isNeeded: (take) =>
    getOutputKind(take) === 'photo' && take.width > take.height && take.verticalPath === null,
  async run({ services: { files, mediaProcessor }, take }) {
    const sourceUri = files.getUri(take.sourcePath);
    const [selection = null] = await readTakeLog(files, take.id, 'selections');
    const detections = await mediaProcessor.analyzePhoto(sourceUri);
    const cropRect = computePhotoCrop({ photoSize: take, detections, selection });
    const fileName = take.sourcePath.endsWith('.heic') ? 'vertical.heic' : 'vertical.jpg';
    const verticalPath = getTakeFilePath(take.id, fileName);
    await mediaProcessor.cropPhoto(sourceUri, cropRect, files.getUri(verticalPath));
    return {
      verticalPath,
      verticalStatus: 'ready',
      isVerticalAutoSavePending: true,
      thumbnailCropCenterX: getCenterX(cropRect),
      sizeBytes: take.sizeBytes + ((await files.getSizeBytes(verticalPath)) ?? 0),
    };
  },
};
