import Slider, { type SliderProps } from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SPEED_WPM, MIN_SPEED_WPM } from '@/domain/script-text/script';
import { useWorkflows } from '@/features/root/workflows-context';
import { updateSettings, useSetting } from '@/store/settings';
import { ControlText } from '@/ui/control-text';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';

import { TEXT_MARGIN } from '../panel-metrics';
import { useTeleprompterState } from '../use-teleprompter-state';

const MIN_FONT_SIZE = 16;
const MAX_FONT_SIZE = 40;

interface OptionSliderProps extends Pick<SliderProps, 'minimumValue' | 'maximumValue' | 'step'> {
  label: string;
  unit: string;
  value: number;
  onValueChange: (value: number) => void;
}

function OptionSlider({ label, unit, value, ...sliderProps }: OptionSliderProps): ReactElement {
  // The slider is uncontrolled: a `value` that changes during a drag pulls its thumb back.
  const [initialValue] = useState(value);
  const valueText = `${value} ${unit}`;

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <ControlText variant="monitorLabel" color="textSecondary">
          {label}
        </ControlText>
        <ControlText variant="mono">{valueText}</ControlText>
      </View>
      <Slider
        {...sliderProps}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={initialValue}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.surfaceHighest}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </View>
  );
}

export function OptionSliders(): ReactElement {
  const { store, teleprompter } = useWorkflows();
  const scriptId = useTeleprompterState((state) => state.scriptId);
  const speedWpm = useTeleprompterState((state) => state.speedWpm);
  const fontSize = useSetting('teleprompterFontSize');

  return (
    <View>
      <OptionSlider
        key={scriptId}
        label="Speed"
        unit="wpm"
        value={speedWpm}
        minimumValue={MIN_SPEED_WPM}
        maximumValue={MAX_SPEED_WPM}
        step={5}
        onValueChange={teleprompter.setSpeed}
      />
      <OptionSlider
        label="Text size"
        unit="pt"
        value={fontSize}
        minimumValue={MIN_FONT_SIZE}
        maximumValue={MAX_FONT_SIZE}
        step={2}
        onValueChange={(teleprompterFontSize) => updateSettings(store, { teleprompterFontSize })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: TEXT_MARGIN,
    paddingRight: spacing.lg,
  },
  labels: { minWidth: 72 },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
