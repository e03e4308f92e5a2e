import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';

import { countCharacters } from '@/domain/script-text/characters';
import { MAX_CHARACTER_COUNTS, type ScriptText } from '@/domain/script-text/script';
import { formatCount } from '@/domain/text/format-count';
import { ControlText } from '@/ui/control-text';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import type { ScriptDraft } from '@/workflows/scripts/script-draft';

import { describeOverflow } from './describe-overflow';

/** The fraction of the limit from which the remaining characters are shown. */
const COUNTER_THRESHOLD = 0.9;

interface ScriptFieldProps extends TextInputProps {
  draft: ScriptDraft;
  fieldName: keyof ScriptText;
  label: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
}

function formatRemainingCount(text: string, maxCount: number): string | null {
  const minCount = maxCount * COUNTER_THRESHOLD;
  if (text.length < minCount) return null;
  const count = countCharacters(text);
  return count < minCount ? null : formatCount(maxCount - count, 'left', 'left');
}

/** `maxLength` is not used, because it counts code units and silently drops the excess. */
export function ScriptField({
  draft,
  fieldName,
  label,
  containerStyle,
  style,
  ...inputProps
}: ScriptFieldProps): ReactElement {
  const { text, overflowText } = useStore(draft.state, (fields) => fields[fieldName]);
  const [isFocused, setIsFocused] = useState(false);
  const maxCount = MAX_CHARACTER_COUNTS[fieldName];
  const warning = overflowText === '' ? undefined : describeOverflow(overflowText, maxCount);
  useAnnouncement(warning);

  return (
    <View style={[styles.field, containerStyle]}>
      <View style={styles.labels}>
        <ControlText variant="chip" color="textSecondary">
          {label}
        </ControlText>
        <ControlText variant="monoSmall" color="warning">
          {formatRemainingCount(text, maxCount)}
        </ControlText>
      </View>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={text}
        onChangeText={(nextText) => draft.editField(fieldName, nextText)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        disableFullscreenUI
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          warning !== undefined && styles.warnedInput,
          style,
        ]}
      />
      {warning !== undefined && (
        <ControlText role="alert" variant="caption" color="warning" style={styles.warning}>
          {warning}
        </ControlText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focusedInput: { borderColor: colors.surfaceHighest },
  warnedInput: { borderColor: colors.warning },
  warning: { paddingHorizontal: spacing.lg },
});
