import ts from 'typescript';

import type { ContractNames, ModuleNames } from './contract-names';

function listMemberNames(declaration: ts.InterfaceDeclaration | undefined): string[] {
  return (declaration?.members ?? []).map((member) => member.name?.getText() ?? '').sort();
}

function describeModule(name: string, interfaces: ts.InterfaceDeclaration[]): ModuleNames {
  const findInterface = (suffixPattern: string) =>
    interfaces.find((declaration) =>
      new RegExp(`^${name}${suffixPattern}$`).test(declaration.name.text),
    );
  return {
    functions: [...(findInterface('Module')?.members ?? [])]
      .filter(ts.isMethodSignature)
      .map((method) => `${method.name.getText()}/${method.parameters.length}`)
      .sort(),
    events: listMemberNames(findInterface('Events')),
    props: listMemberNames(findInterface('\\w*ViewProps')),
  };
}

function listFields(declaration: ts.InterfaceDeclaration, checker: ts.TypeChecker): string[] {
  return declaration.members
    .filter(ts.isPropertySignature)
    .map((field) => {
      const type = checker.getTypeAtLocation(field);
      const isNullable = checker.isTypeAssignableTo(checker.getNullType(), type);
      return field.name.getText() + (isNullable ? '?' : '');
    })
    .sort();
}

function listUnionValues(declaration: ts.TypeAliasDeclaration, checker: ts.TypeChecker): string[] {
  const type = checker.getTypeAtLocation(declaration);
  return (type.isUnion() ? type.types : [type])
    .filter((member) => member.isStringLiteral())
    .map((member) => member.value)
    .sort();
}

/**
 * Reads the `.types.ts` files in `directory`. A module named X consists of the interfaces
 * `XModule`, `XEvents` and `X…ViewProps`. Any other interface that has only properties is a record.
 */
export function readTypeScriptContract(directory: string): ContractNames {
  const filePaths = ts.sys.readDirectory(directory, ['.types.ts']);
  const program = ts.createProgram(filePaths, { strict: true, noLib: true, noResolve: true });
  const checker = program.getTypeChecker();
  const statements = program.getSourceFiles().flatMap((file) => [...file.statements]);
  const interfaces = statements.filter(ts.isInterfaceDeclaration);

  const contract: ContractNames = { modules: {}, records: {}, enums: {} };
  for (const declaration of interfaces) {
    const typeName = declaration.name.text;
    if (typeName.endsWith('Module')) {
      const moduleName = typeName.replace(/Module$/, '');
      contract.modules[moduleName] = describeModule(moduleName, interfaces);
    } else if (
      !typeName.endsWith('ViewProps') &&
      declaration.members.every(ts.isPropertySignature)
    ) {
      contract.records[typeName] = listFields(declaration, checker);
    }
  }
  for (const declaration of statements.filter(ts.isTypeAliasDeclaration)) {
    contract.enums[declaration.name.text] = listUnionValues(declaration, checker);
  }
  return contract;
}
