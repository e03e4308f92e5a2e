import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StoreFailureBanner } from '@/features/root/store-failure-banner';
import { useServices } from '@/services/services-context';
import { useScriptIds } from '@/store/scripts';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { StateMessage } from '@/ui/state-message';
import { spacing } from '@/ui/theme';

import { ScriptIllustration } from './script-illustration';
import { ScriptList } from './script-list';
import { useShowScript } from '../use-show-script';

interface ScriptsScreenProps {
  onBack: () => void;
  /** For a new script, `scriptId` is not in the store yet. */
  onEditScript: (scriptId: string) => void;
  onOpenCamera: () => void;
}

export function ScriptsScreen({
  onBack,
  onEditScript,
  onOpenCamera,
}: ScriptsScreenProps): ReactElement {
  const { system } = useServices();
  const scriptIds = useScriptIds();
  const showScript = useShowScript(onOpenCamera);
  const editNewScript = (): void => onEditScript(system.createUuid());

  return (
    <Screen extendsToBottomEdge={scriptIds.length > 0}>
      <ScreenHeader
        title="Scripts"
        onBack={onBack}
        actions={<Button label="New" icon={Plus} size="compact" onPress={editNewScript} />}
      />
      <StoreFailureBanner storeName="preferences" style={styles.banner} />
      {scriptIds.length > 0 ? (
        <ScriptList scriptIds={scriptIds} onEditScript={onEditScript} onShowScript={showScript} />
      ) : (
        <StateMessage
          illustration={<ScriptIllustration />}
          title="No scripts yet"
          text="Write or paste what you want to say, then read it right beside the lens."
          action={{ label: 'Write a script', onPress: editNewScript }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
