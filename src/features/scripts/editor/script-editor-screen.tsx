import { type ReactElement, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInputInstance, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { deriveTitle } from '@/domain/script-text/derive-title';
import { StoreFailureBanner } from '@/features/root/store-failure-banner';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { useScript } from '@/store/scripts';
import { Screen } from '@/ui/screen';
import { spacing, textStyles } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';
import { createScriptDraft } from '@/workflows/scripts/script-draft';

import { EditorHeader } from './editor-header';
import { ScriptField } from './script-field';
import { useShowScript } from '../use-show-script';

interface ScriptEditorScreenProps {
  /** An id that is not in the store opens a new script. It must not change while mounted. */
  scriptId: string;
  onBack: () => void;
  onOpenCamera: () => void;
}

export function ScriptEditorScreen({
  scriptId,
  onBack,
  onOpenCamera,
}: ScriptEditorScreenProps): ReactElement {
  const services = useServices();
  const { store, scriptDeleter } = useWorkflows();
  const script = useScript(scriptId);
  const [draft] = useState(() => createScriptDraft({ services, store, scriptDeleter }, scriptId));
  const showScript = useShowScript(onOpenCamera);
  const bodyRef = useRef<TextInputInstance>(null);
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();

  useEffect(() => {
    const subscription = draft.startEditing();
    return () => subscription.remove();
  }, [draft]);

  function saveAndShowScript(): void {
    draft.saveChanges();
    showScript(scriptId);
  }

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.fill}
      >
        <EditorHeader script={script} onBack={onBack} onShow={saveAndShowScript} />
        <StoreFailureBanner storeName="preferences" style={styles.banner} />
        {/* Side by side in landscape, where the keyboard leaves room for only one row. */}
        <View style={[styles.fields, isLandscape && styles.landscapeFields]}>
          <ScriptField
            draft={draft}
            fieldName="title"
            label="Title"
            placeholder={deriveTitle(script?.body ?? '') || 'Uses your first line'}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyRef.current?.focus()}
            containerStyle={isLandscape && styles.landscapeTitle}
            style={textStyles.titleInput}
          />
          <ScriptField
            ref={bodyRef}
            draft={draft}
            fieldName="body"
            label="Script"
            placeholder="Write or paste what you want to say. Notes in [brackets] are shown, but you don’t say them."
            autoFocus={script === null}
            multiline
            textAlignVertical="top"
            containerStyle={styles.fill}
            style={[textStyles.bodyInput, styles.fill]}
          />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  fields: { flex: 1, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.sm },
  landscapeFields: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  landscapeTitle: { width: '32%' },
});
