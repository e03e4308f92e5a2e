import { getButton } from '../../e2e/support/app';
import { dragBy, getCenter } from '../../e2e/support/scripts';
import { completeIntroduction, pressButton, waitForAppTime, waitForText } from '../support/actions';
import { addSampleScripts } from '../support/sample-scripts';
import type { Action, StateSequence } from '../support/screen-state';

const startDraggingFirstCard: Action = async (page) => {
  const { x, y } = await getCenter(page.getByTestId('drag-handle').first());
  await page.mouse.move(x, y);
  await page.mouse.down();
  await waitForAppTime(400)(page);
  await page.mouse.move(x, y + 48, { steps: 6 });
};

export const SCRIPTS: StateSequence = {
  states: {
    empty: { setup: [completeIntroduction, pressButton('Scripts')] },
    list: { setup: [addSampleScripts] },
    dragging: {
      setup: [startDraggingFirstCard],
      teardown: [(page) => page.mouse.up(), waitForAppTime(1000)],
      isSetUpPerOrientation: true,
    },
    swiped: {
      setup: [
        (page) => dragBy(getButton(page, 'Edit Rope drills'), { deltaX: -110 }),
        waitForAppTime(500),
      ],
    },
    undo: {
      setup: [(page) => page.getByTestId('delete-script').nth(1).click(), waitForText('Undo')],
      teardown: [pressButton('Undo')],
    },
    'editor-empty': { setup: [pressButton('New')], teardown: [pressButton('Back')] },
    editor: { setup: [pressButton('Edit One take, two videos')] },
    'editor-keyboard': {
      setup: [(page) => page.getByRole('textbox', { name: 'Script' }).focus()],
      hasKeyboard: true,
    },
    'editor-length-limit': {
      setup: [
        (page) =>
          page.getByRole('textbox', { name: 'Script' }).fill('A very long script. '.repeat(2510)),
        waitForText('The limit is'),
      ],
      hasKeyboard: true,
    },
  },
};
