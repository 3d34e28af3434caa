import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { reportCheck } from '../report-check';

const FILE_EXTENSIONS = { kotlin: '.kt', swift: '.swift' };

type Language = keyof typeof FILE_EXTENSIONS;

registerDynamicLanguage({ kotlin, swift });

/** The parser wraps unexpected text in `ERROR`, and inserts an empty node for a missing token. */
function listErrorNodes(parent: SgNode): SgNode[] {
  return parent
    .children()
    .flatMap((node) =>
      node.kind() === 'ERROR' || node.text() === ''
        ? [node]
        : listErrorNodes(node)
    );
}

function checkFile(language: Language, filePath: string): void {
  const root = parse(language, readFileSync(filePath, 'utf8')).root();
  const errorNodes = root.kind() === 'ERROR' ? [root] : listErrorNodes(root);
  reportCheck(`syntax of ${path.basename(filePath)}`, errorNodes.length === 0);
  for (const node of errorNodes) {
    console.log(`  ${filePath}:${node.range().start.line + 1}`);
  }
}

/** Parses each source file in `directories`. It does not resolve names or types. */
export function checkSyntax(
  language: Language,
  directories: readonly string[]
): void {
  for (const directory of directories) {
    const fileNames = readdirSync(directory, {
      recursive: true,
      encoding: 'utf8',
    }).filter((name) => name.endsWith(FILE_EXTENSIONS[language]));
    if (fileNames.length === 0) {
      throw new Error(`directory "${directory}" has no ${language} files`);
    }
    for (const name of fileNames)
      checkFile(language, path.join(directory, name));
  }
}
