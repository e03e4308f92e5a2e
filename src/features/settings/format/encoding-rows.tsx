import type { ReactElement } from 'react';

import { isProResCodec } from '@/domain/capture-format/is-prores-codec';
import { MODES } from '@/domain/modes/modes';
import { CODEC_LABELS, RESOLUTION_LABELS } from '@/domain/settings/format-labels';
import type { Resolution } from '@/domain/take/take';
import { useWorkflows } from '@/features/root/workflows-context';
import type { VideoCodec } from '@capture-engine/contract';

import type { FormatRowProps } from './format-row-props';
import { SegmentedRow } from '../rows/segmented-row';

const RESOLUTIONS: Resolution[] = ['hd', '4k'];
const CODECS: VideoCodec[] = ['hevc', 'h264'];

export function EncodingRows({ editable, getDisabledReason }: FormatRowProps): ReactElement {
  const { chooseFormat } = useWorkflows().settingsEditor;
  const { values, format } = editable;
  const { width, height } = format.videoFormat;
  const { frameRates } = format.mode === 'slowmo' ? MODES.slowmo : MODES.video;

  return (
    <>
      <SegmentedRow
        title="Resolution"
        note={values.resolution === 'full_sensor' ? `Open Gate records ${width} × ${height}` : null}
        options={RESOLUTIONS.map((resolution) => ({
          value: resolution,
          label: RESOLUTION_LABELS[resolution],
          disabledReason: getDisabledReason({ resolution }),
        }))}
        value={values.resolution}
        onChange={(resolution) => chooseFormat({ resolution }, 'resolution')}
      />
      <SegmentedRow
        title="Frame rate"
        options={frameRates.map((fps) => ({
          value: fps,
          label: String(fps),
          disabledReason: getDisabledReason({ fps }),
        }))}
        value={values.fps}
        onChange={(fps) => chooseFormat({ fps }, 'fps')}
      />
      <SegmentedRow
        title="Codec"
        note={
          isProResCodec(values.codec) ? `Recording in ProRes ${CODEC_LABELS[values.codec]}` : null
        }
        options={CODECS.map((codec) => ({
          value: codec,
          label: CODEC_LABELS[codec],
          disabledReason: getDisabledReason({ codec }),
        }))}
        value={values.codec}
        onChange={(codec) => chooseFormat({ codec }, 'codec')}
      />
    </>
  );
}
