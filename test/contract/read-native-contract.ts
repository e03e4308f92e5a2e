import fs from 'node:fs';
import path from 'node:path';

import type { ContractNames, ModuleNames } from './contract-names';

/** The syntax in which native languages differ. Expo's definition DSL is the same in all. */
export interface NativeSyntax {
  fileExtension: string;
  /** Captures a top-level record's `name` and `body`. */
  recordPattern: RegExp;
  /** Captures a top-level enum's `name` and `body`. */
  enumPattern: RegExp;
  /** Captures a case's `name`, and its `value` when that differs. */
  enumCasePattern: RegExp;
  /** Captures the `name` of an emitted event. */
  emitPattern: RegExp;
}

interface NativeModuleNames extends ModuleNames {
  emittedEvents: string[];
}

const STRING_OR_COMMENT_PATTERN = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g;
const MODULE_NAME_PATTERN = /^\s*Name\("(?<name>\w+)"\)/gm;
const EVENT_LIST_PATTERN = /\bEvents\((?<body>[^)]*)\)/g;
const PROP_PATTERN = /\bProp\("(?<name>\w+)"/g;
const FIELD_PATTERN = /@Field\s+va[rl] (?<name>\w+): (?<value>[^\s,]+)/g;
/** `body` is the closure's annotated parameters. */
const FUNCTION_PATTERN =
  /\bAsyncFunction(?:<.*>)?\("(?<name>\w+)"\)[^{]*\{\s*\(?(?<body>(?:\s*\w+: [^\s,)]+,?)*)/g;

function findMatches(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map((match) => {
    const { name = '', body = '', value = name } = match.groups ?? {};
    return { name, body, value };
  });
}

function listValues(source: string, pattern: RegExp): string[] {
  return [...new Set(findMatches(source, pattern).map(({ value }) => value))].sort();
}

function describeModule(source: string, syntax: NativeSyntax): NativeModuleNames {
  return {
    // Expo supplies a `Promise` parameter itself.
    functions: findMatches(source, FUNCTION_PATTERN)
      .map(({ name, body }) => `${name}/${findMatches(body, /: (?!Promise\b)/g).length}`)
      .sort(),
    events: findMatches(source, EVENT_LIST_PATTERN).flatMap(({ body }) =>
      listValues(body, /"(?<name>\w+)"/g),
    ),
    emittedEvents: listValues(source, syntax.emitPattern),
    props: listValues(source, PROP_PATTERN),
  };
}

function listFields(recordBody: string): string[] {
  return findMatches(recordBody, FIELD_PATTERN)
    .map(({ name, value: type }) => (type.endsWith('?') ? `${name}?` : name))
    .sort();
}

function readSourcesWithoutComments(directory: string, fileExtension: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(fileExtension))
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'))
    .map((source) => source.replace(STRING_OR_COMMENT_PATTERN, '$1'));
}

/** A module must emit its events in the file of its definition, with literal names. */
export function readNativeContract(
  directory: string,
  syntax: NativeSyntax,
): ContractNames<NativeModuleNames> {
  const contract: ContractNames<NativeModuleNames> = { modules: {}, records: {}, enums: {} };
  for (const source of readSourcesWithoutComments(directory, syntax.fileExtension)) {
    for (const { name } of findMatches(source, MODULE_NAME_PATTERN)) {
      contract.modules[name] = describeModule(source, syntax);
    }
    for (const { name, body } of findMatches(source, syntax.recordPattern)) {
      contract.records[name] = listFields(body);
    }
    for (const { name, body } of findMatches(source, syntax.enumPattern)) {
      contract.enums[name] = listValues(body, syntax.enumCasePattern);
    }
  }
  return contract;
}
