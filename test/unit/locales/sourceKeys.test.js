import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import english from '../../../src/locales/en';
import { loadTemplates, removePluralSuffix } from './templates';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const KEY_PREFIX_PATTERN = new RegExp(
  `^(${Object.keys(english).join('|')})\\.`,
);
const TEXT_PROP_PATTERN =
  /(label|title|message|description|placeholder|^hint|accessibilityHint)$/i;
const ENGLISH_KEYS = [...loadTemplates('en').keys()].map(removePluralSuffix);

function parseSourceFiles() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName =>
      parseSync(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'), {
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
      }),
    );
}

const syntaxTrees = parseSourceFiles();

function findNodes(type) {
  const nodes = [];
  for (const syntaxTree of syntaxTrees) {
    traverse(syntaxTree, {
      [type]({ node }) {
        nodes.push(node);
      },
    });
  }
  return nodes;
}

// Keys also reach `t` as AppError codes, message codes and form errors, so
// every string that starts with the name of a translation file counts.
const literalKeys = findNodes('StringLiteral')
  .map(node => node.value)
  .filter(value => KEY_PREFIX_PATTERN.test(value));

// Each expression of a template literal stands for part of one key segment.
const keyPatterns = findNodes('TemplateLiteral')
  .map(node => node.quasis.map(quasi => quasi.value.cooked))
  .filter(parts => KEY_PREFIX_PATTERN.test(parts[0]))
  .map(parts => parts.map(part => part.replaceAll('.', '\\.')).join('[^.]+'))
  .map(source => new RegExp(`^${source}$`));

test('every literal key in the source exists in English', () => {
  const missingKeys = literalKeys.filter(key => !ENGLISH_KEYS.includes(key));

  expect(missingKeys).toEqual([]);
});

test('every computed key in the source matches an English key', () => {
  const unmatchedPatterns = keyPatterns.filter(
    pattern => !ENGLISH_KEYS.some(key => pattern.test(key)),
  );

  expect(unmatchedPatterns).toEqual([]);
});

test('the source uses every English key', () => {
  const unusedKeys = ENGLISH_KEYS.filter(
    key =>
      !literalKeys.includes(key) &&
      !keyPatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('no component has literal words as children or in a text prop', () => {
  const propValues = findNodes('JSXAttribute')
    .filter(node => TEXT_PROP_PATTERN.test(node.name.name))
    .map(node => node.value)
    .filter(node => node?.type === 'StringLiteral');
  const literalTexts = [...findNodes('JSXText'), ...propValues]
    .map(node => node.value)
    .filter(text => /\p{Letter}/u.test(text));

  expect(literalTexts).toEqual([]);
});
