import { readFileSync } from 'node:fs';
import { countRules, parseRuleConfig } from '../../src/formats/rules';
import { runToCompletion } from '../../src/utils/timeSlicing';

const LIMIT_REASONS = new Map([
  ['errors.limit.inputSize', 'too-large'],
  ['errors.limit.ruleCount', 'too-many-rules'],
]);

function inspectRuleFile(filePath) {
  const text = readFileSync(filePath, 'utf8');
  try {
    const parsedConfig = runToCompletion(parseRuleConfig(text));
    const { groups, warnings, errors } = parsedConfig;
    return {
      rules: countRules(parsedConfig),
      groups: groups.length,
      warnings,
      errors,
    };
  } catch (error) {
    const reason = LIMIT_REASONS.get(error.code);
    if (!reason) {
      throw error;
    }
    return { rules: 0, groups: 0, warnings: [], errors: [{ line: 1, reason }] };
  }
}

export default async function inspectRuleFiles(filePaths) {
  return filePaths.map(inspectRuleFile);
}
