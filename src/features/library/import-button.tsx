import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { useWorkflows } from '@/features/root/workflows-context';
import { Button } from '@/ui/button';

export function ImportButton({
  onImported,
}: {
  onImported: (takeId: string) => void;
}): ReactElement {
  const { importVideo } = useWorkflows();
  const [isImporting, setIsImporting] = useState(false);

  async function pickAndImport(): Promise<void> {
    setIsImporting(true);
    const takeId = await importVideo();
    setIsImporting(false);
    if (takeId !== null) onImported(takeId);
  }

  return (
    <Button
      label="Import video"
      icon={Plus}
      variant="secondary"
      size="compact"
      isLoading={isImporting}
      onPress={() => void pickAndImport()}
    />
  );
}
