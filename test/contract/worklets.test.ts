// Jest and the browser run worklets as plain functions, so only a phone would crash on these faults.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readWorklets } from './read-worklets';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const WORKLET_SOURCE_PATTERN = /'worklet'|'react-native-(reanimated|worklets|gesture-handler)/;

const worklets = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
  .map((fileName) => path.join(SOURCE_DIRECTORY, fileName))
  .filter((filePath) => WORKLET_SOURCE_PATTERN.test(readFileSync(filePath, 'utf8')))
  .flatMap(readWorklets);

it('finds the calls that a worklet makes', () => {
  expect(worklets.find(({ name }) => name === 'computeCropX')?.calleeNames).toEqual([
    'clampNumber',
  ]);
});

it('calls only worklets from a worklet', () => {
  const workletNames = new Set(worklets.map(({ name }) => name));

  const invalidWorklets = worklets.filter(({ calleeNames }) =>
    calleeNames.some((calleeName) => !workletNames.has(calleeName)),
  );

  expect(invalidWorklets).toEqual([]);
});

it('captures no variable before its initialization', () => {
  expect(worklets.filter(({ uninitializedNames }) => uninitializedNames.length > 0)).toEqual([]);
});
