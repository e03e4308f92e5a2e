import path from 'node:path';

import { type NativeSyntax, readNativeContract } from './read-native-contract';
import { readTypeScriptContract } from './read-typescript-contract';

const MODULE_DIRECTORY = path.join(__dirname, '../../modules/capture-engine');

const NATIVE_LANGUAGES: { language: string; directory: string; syntax: NativeSyntax }[] = [
  {
    language: 'Swift',
    directory: 'ios',
    syntax: {
      fileExtension: '.swift',
      recordPattern: /^struct (?<name>\w+): Record\b(?<body>[\s\S]*?)^\}/gm,
      enumPattern: /^enum (?<name>\w+): String, Enumerable\b(?<body>[\s\S]*?)^\}/gm,
      enumCasePattern: /^ {2}case (?<name>\w+)(?: = "(?<value>\w+)")?/gm,
      emitPattern: /\bemit\(\s*event: "(?<name>\w+)"/g,
    },
  },
  {
    language: 'Kotlin',
    directory: 'android/src/main',
    syntax: {
      fileExtension: '.kt',
      recordPattern: /\bclass (?<name>\w+)\((?<body>\s*@Field[\s\S]*?)\) : Record\b/g,
      enumPattern: /^enum class (?<name>\w+)\(.*\) : Enumerable\b(?<body>[\s\S]*?)^\}/gm,
      enumCasePattern: /^ {2}(?<name>\w+)\("(?<value>\w+)"\)/gm,
      emitPattern: /\b(?:emit|send)Event\(\s*"(?<name>\w+)"/g,
    },
  },
];

/** Unions that only name a subset of another, and so never cross the native boundary. */
const TYPESCRIPT_ONLY_UNIONS = ['ProResCodec'];

const expected = readTypeScriptContract(path.join(MODULE_DIRECTORY, 'src'));
const expectedEnums = Object.fromEntries(
  Object.entries(expected.enums).filter(([name]) => !TYPESCRIPT_ONLY_UNIONS.includes(name)),
);

describe('the TypeScript contract', () => {
  it('has the four modules', () => {
    expect(Object.keys(expected.modules).sort()).toEqual([
      'Camera',
      'MediaProcessor',
      'SpeechRecognizer',
      'Storage',
    ]);
  });

  it('is read with the nullability of record fields', () => {
    expect(expected.records.ObjectSeed).toEqual(['box?', 'endMs', 'point', 'startMs', 'tMs']);
  });

  it('is read with nested unions expanded', () => {
    expect(expected.enums.VideoCodec).toEqual(expect.arrayContaining(['hevc', 'prores_hq']));
  });
});

describe.each(NATIVE_LANGUAGES)('$language', ({ directory, syntax }) => {
  const actual = readNativeContract(path.join(MODULE_DIRECTORY, directory), syntax);

  it('has the same modules', () => {
    expect(Object.keys(actual.modules).sort()).toEqual(Object.keys(expected.modules).sort());
  });

  describe.each(Object.entries(expected.modules))('%s', (moduleName, expectedModule) => {
    const actualModule = actual.modules[moduleName];

    it('has the same functions, with the same parameter counts', () => {
      expect(actualModule?.functions).toEqual(expectedModule.functions);
    });

    it('declares the same events', () => {
      expect(actualModule?.events).toEqual(expectedModule.events);
    });

    it('emits each event and no other', () => {
      expect(actualModule?.emittedEvents).toEqual(expectedModule.events);
    });

    it('has the same view props', () => {
      expect(actualModule?.props).toEqual(expectedModule.props);
    });
  });

  it('has the same records, with the same fields and nullability', () => {
    expect(actual.records).toEqual(expected.records);
  });

  it('has the same enums and error codes, with the same values', () => {
    expect(actual.enums).toEqual(expectedEnums);
  });
});
