import { useRequirePro } from '@/features/pro/use-require-pro';
import { useWorkflows } from '@/features/root/workflows-context';

/** Returns a function that puts a script on the camera, after the purchase of Pro if necessary. */
export function useShowScript(onOpenCamera: () => void): (scriptId: string) => void {
  const { teleprompter } = useWorkflows();
  const requirePro = useRequirePro();

  return (scriptId) =>
    requirePro(() => {
      teleprompter.showScript(scriptId);
      onOpenCamera();
    });
}
