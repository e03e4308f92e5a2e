import { readFileSync } from 'node:fs';

import { type NodePath, parseSync, transformSync, traverse, type types } from '@babel/core';

const METRO_CALLER = { name: 'metro', platform: 'ios', engine: 'hermes', supportsStaticESM: true };
/** Their functions are worklets already. */
const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

export interface Worklet {
  name: string;
  /** The captured functions that it calls, other than those of `WORKLET_PACKAGES`. */
  calleeNames: string[];
  /** The captured variables that are declared after it, and so are captured as undefined. */
  uninitializedNames: string[];
}

function compileForIos(filename: string): types.Node {
  const options = { filename, configFile: false, babelrc: false };
  const presets = [require.resolve('babel-preset-expo')];
  const source = readFileSync(filename, 'utf8');
  const code = transformSync(source, { ...options, presets, caller: METRO_CALLER })?.code;
  const ast = code && parseSync(code, options);
  if (!ast) throw new Error(`Babel produced no output for filename=${filename}`);
  return ast;
}

/** The plugin also converts the callbacks of a `runOnJS` gesture, which never reach the UI thread. */
function isJsGestureCallback(path: NodePath): boolean {
  const config = path.parentPath?.parentPath;
  if (!config?.isObjectExpression()) return false;
  return config
    .get('properties')
    .some(
      (property) =>
        property.isObjectProperty() && property.get('key').isIdentifier({ name: 'runOnJS' }),
    );
}

function describeWorklet(call: NodePath, factory: NodePath<types.FunctionExpression>): Worklet {
  const variable = call.parent.type === 'VariableDeclarator' ? call.parent.id : null;
  const name = variable?.type === 'Identifier' ? variable.name : String(factory.node.id?.name);
  const worklet: Worklet = { name, calleeNames: [], uninitializedNames: [] };

  for (const [capturedName, { kind, referencePaths }] of Object.entries(factory.scope.bindings)) {
    const declaration = call.scope.getBinding(capturedName)?.path;
    if (kind !== 'param' || !declaration) continue;
    const { parent, node } = declaration;
    if (parent.type === 'ImportDeclaration' && WORKLET_PACKAGES.includes(parent.source.value))
      continue;

    if (referencePaths.some(({ key }) => key === 'callee')) worklet.calleeNames.push(capturedName);
    if (declaration.isVariableDeclarator() && Number(node.start) > Number(call.node.start)) {
      worklet.uninitializedNames.push(capturedName);
    }
  }
  return worklet;
}

/** Babel compiles each worklet to a call of a `…Factory` function with the variables it captures. */
export function readWorklets(filename: string): Worklet[] {
  const worklets: Worklet[] = [];
  traverse(compileForIos(filename), {
    CallExpression(call) {
      const callee = call.get('callee');
      if (!callee.isFunctionExpression() || !callee.node.id?.name.endsWith('Factory')) return;
      if (!isJsGestureCallback(call)) worklets.push(describeWorklet(call, callee));
    },
  });
  return worklets;
}
