import type GUI from 'lil-gui';
import type { Controller } from 'lil-gui';

/** `choices` are the values, or a record of them by label. */
export function addChoice<const Value>(
  section: GUI,
  label: string,
  choices: readonly Value[] | Record<string, Value>,
  initialValue: Value,
  onChange: (value: Value) => void,
): Controller {
  return section.add({ value: initialValue }, 'value', choices).name(label).onChange(onChange);
}

export function addToggle(
  section: GUI,
  label: string,
  initialValue: boolean,
  onChange: (value: boolean) => void,
): void {
  section.add({ value: initialValue }, 'value').name(label).onChange(onChange);
}

export function addButton(section: GUI, label: string, onPress: () => unknown): void {
  section.add({ onPress }, 'onPress').name(label);
}
