import vm from 'node:vm';

import { parseSync, traverse } from '@babel/core';

/** Returns the names that `functionSource` uses and that neither it nor the language defines. */
export function findFreeIdentifiers(functionSource: string): string[] {
  const builtInNames = vm.runInNewContext('Object.getOwnPropertyNames(globalThis)');
  const names: string[] = [];
  traverse(parseSync(`(${functionSource})`, { configFile: false, babelrc: false })!, {
    Program({ scope }) {
      names.push(...Object.keys(scope.globals));
    },
  });
  return names.filter((name) => !builtInNames.includes(name));
}
