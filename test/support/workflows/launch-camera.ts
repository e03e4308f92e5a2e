import { type LaunchOptions, launchWorkflows } from './launch-workflows';

/** Starts the workflows without React, and runs the camera until the people in view are tracked. */
export async function launchCamera(options: LaunchOptions = {}) {
  const { services, workflows } = await launchWorkflows(options);
  workflows.cameraSession.setVisible(true);
  await jest.advanceTimersByTimeAsync(1000);
  return { services, workflows, ...workflows };
}
