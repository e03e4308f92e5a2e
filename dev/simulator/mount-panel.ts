import GUI from 'lil-gui';

import {
  addAccessoryControls,
  addConditionControls,
  addHardwareButtons,
} from './hardware-sections';
import { type LaunchOptions, updateLaunchOptions } from './launch-options';
import { getElement } from './mount-screen';
import { addButton, addChoice } from './panel-controls';
import { addPermissionControls, addSpeechControls, addStoreControls } from './system-sections';
import { SCENE_FEEDS } from '../camera/drawn-feeds';
import { createFootageFeed } from '../camera/footage-feed';
import type { DevServices } from '../create-dev-services';
import { chooseVideo } from '../media/choose-video';
import { erasePersistentDisk } from '../storage/persistent-disk';

const ORIENTATIONS = {
  Portrait: 'portrait',
  'Landscape left': 'landscape_left',
  'Landscape right': 'landscape_right',
} as const;
const PHONES = {
  'Recent Pro': 'pro',
  'Mid-range': 'midRange',
  Old: 'old',
  Android: 'android',
} as const;
const SCENES = {
  'Two people crossing': 'twoCrossing',
  'One walker': 'oneWalker',
  'Two people standing': 'twoStanding',
  'Rolling ball': 'movingObject',
  Nobody: 'empty',
} as const;

function addPhoneControls(section: GUI, { motion }: DevServices, options: LaunchOptions): void {
  addChoice(section, 'Rotate', ORIENTATIONS, options.orientation, (orientation) => {
    updateLaunchOptions({ orientation });
    motion.setOrientation(orientation);
  });
  addChoice(section, 'Model', PHONES, options.phone, (phone) => {
    updateLaunchOptions({ phone });
    location.assign('/');
  });
}

function addFeedControls(section: GUI, { feedPlayer }: DevServices, options: LaunchOptions): void {
  const sceneController = addChoice(section, 'Scene', SCENES, options.scene, (scene) => {
    updateLaunchOptions({ scene });
    feedPlayer.setBackFeed(SCENE_FEEDS[scene]);
  });

  async function loadFootage(): Promise<void> {
    const video = await chooseVideo();
    if (!video) return;
    feedPlayer.setBackFeed(await createFootageFeed(video.bytes));
    Object.assign(sceneController.object, { value: video.name });
    sceneController.updateDisplay();
  }

  addButton(section, 'Load footage and its .detections.json', () =>
    loadFootage().catch((error: unknown) => alert(`The footage was not loaded. ${String(error)}`)),
  );
}

/** Shows the controls of the fakes beside the phone. A phone-sized window hides them. */
export function mountPanel(services: DevServices, options: LaunchOptions): void {
  const panel = new GUI({ container: getElement('panel'), title: 'Simulated phone' });
  addPhoneControls(panel, services, options);
  addFeedControls(panel, services, options);
  addButton(panel, 'Erase all data', async () => {
    await erasePersistentDisk();
    updateLaunchOptions({ permission: 'undetermined' });
    location.assign('/');
  });
  addPermissionControls(panel.addFolder('Permissions'), services);
  addConditionControls(panel.addFolder('Conditions'), services);
  addStoreControls(panel.addFolder('Store').close(), services);
  addAccessoryControls(panel.addFolder('Accessories').close(), services);
  addHardwareButtons(panel.addFolder('Hardware buttons').close(), services);
  addSpeechControls(panel.addFolder('Speech').close(), services);
}
