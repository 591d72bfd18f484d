// Prints the syntax errors of the Swift, Objective-C, C and Ruby files in argv.
const fs = require('node:fs');
const path = require('node:path');
const {Language, Parser} = require('web-tree-sitter');

const GRAMMAR_BY_EXTENSION = {
  '': 'ruby',
  '.podspec': 'ruby',
  '.swift': 'swift',
  '.c': 'c',
  '.h': 'objc',
  '.m': 'objc',
  '.mm': 'objc',
};

// No grammar reads Objective-C++. This method is the only C++ in the .mm files,
// and iosModules.test.ts compares its text.
const TURBO_MODULE_FACTORY = /^- \(std::shared_ptr<[^}]*^\}/m;
// The grammar does not expand macros.
const NULLABILITY_MACRO = /^NS_ASSUME_NONNULL_(BEGIN|END)$/gm;

function findErrorNodes(node) {
  if (node.isError || node.isMissing) {
    return [node];
  }
  const errorNodes = node.children.flatMap(findErrorNodes);
  return errorNodes.length === 0 && node.hasError ? [node] : errorNodes;
}

async function checkFile(filePath) {
  const grammar = GRAMMAR_BY_EXTENSION[path.extname(filePath)];
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    ),
  );
  const source = fs
    .readFileSync(filePath, 'utf8')
    .replace(NULLABILITY_MACRO, '')
    .replace(TURBO_MODULE_FACTORY, method => method.replace(/.+/g, ''));
  for (const node of findErrorNodes(parser.parse(source).rootNode)) {
    console.error(`${filePath}:${node.startPosition.row + 1}: syntax error`);
    process.exitCode = 1;
  }
}

async function main() {
  await Parser.init();
  for (const filePath of process.argv.slice(2)) {
    await checkFile(filePath);
  }
}

main();
