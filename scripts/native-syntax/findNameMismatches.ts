import ts from 'typescript';

function matchNames(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => match[1] ?? '');
}

function listMemberNames(members: readonly (ts.ClassElement | ts.TypeElement)[]): string[] {
  return members.flatMap((member) =>
    member.name && ts.isIdentifier(member.name) ? [member.name.text] : [],
  );
}

/** Reads classes that extend `NativeModule`, and types whose names end in `Events` or `ViewProps`. */
function listStatementNames(statement: ts.Statement): string[] {
  if (ts.isClassDeclaration(statement)) {
    const isModule = statement.heritageClauses?.[0]?.getText().includes('NativeModule') ?? false;
    const methods = isModule ? statement.members.filter(ts.isMethodDeclaration) : [];
    return listMemberNames(methods).map((name) => `function ${name}`);
  }
  if (!ts.isInterfaceDeclaration(statement) && !ts.isTypeAliasDeclaration(statement)) return [];
  const body = ts.isInterfaceDeclaration(statement) ? statement : statement.type;
  const names =
    ts.isInterfaceDeclaration(body) || ts.isTypeLiteralNode(body)
      ? listMemberNames(body.members)
      : [];
  if (statement.name.text.endsWith('Events')) return names.map((name) => `event ${name}`);
  if (!statement.name.text.endsWith('ViewProps')) return [];
  return names.map((name) => (/^on[A-Z]/.test(name) ? `event ${name}` : `prop ${name}`));
}

function listDeclaredNames(source: string): string[] {
  const file = ts.createSourceFile('module.tsx', source, ts.ScriptTarget.Latest, true);
  const moduleNames = matchNames(source, /require(?:Optional)?NativeModule(?:<.*?>)?\(\s*'(\w+)'/g);
  const viewNames = matchNames(source, /requireNativeView(?:<.*?>)?\(\s*'(\w+)'/g);
  return [
    ...moduleNames.map((name) => `module ${name}`),
    ...viewNames.map((name) => `view ${name}`),
    ...file.statements.flatMap(listStatementNames),
  ];
}

/** Expo's definition language has the same form in Swift and Kotlin. */
function listNativeNames(source: string): string[] {
  const moduleNames = matchNames(source, /^\s*Name\("(\w+)"\)/gm);
  const functionNames = matchNames(source, /^\s*(?:Async)?Function(?:<.*>)?\("(\w+)"/gm);
  const eventNames = matchNames(matchNames(source, /^\s*Events\(([^)]*)\)/gm).join(), /"(\w+)"/g);
  const hasView = /^\s*View\(\w+(\.self|::class)\)/m.test(source);
  return [
    ...moduleNames.map((name) => `module ${name}`),
    ...(hasView ? moduleNames.map((name) => `view ${name}`) : []),
    ...functionNames.map((name) => `function ${name}`),
    ...eventNames.map((name) => `event ${name}`),
    ...matchNames(source, /^\s*Prop\("(\w+)"/gm).map((name) => `prop ${name}`),
  ];
}

/** Compares a module's TypeScript declaration with its Swift or Kotlin definition. */
export function findNameMismatches(declarationSource: string, nativeSource: string): string[] {
  const declaredNames = listDeclaredNames(declarationSource);
  const nativeNames = listNativeNames(nativeSource);
  return [
    ...declaredNames
      .filter((name) => !nativeNames.includes(name))
      .map((name) => `${name} is missing from the native code`),
    ...nativeNames
      .filter((name) => !declaredNames.includes(name))
      .map((name) => `${name} is missing from the TypeScript`),
  ];
}
