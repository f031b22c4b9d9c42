import { getTargetTitle } from '../../../src/components/targetLabels';

test.each([
  ['🇯🇵 Tokyo 03', 'Tokyo 03'],
  ['Tokyo 03 🇯🇵', 'Tokyo 03'],
  ['Tokyo 03', 'Tokyo 03'],
  ['🇯🇵', '🇯🇵'],
])('a server named "%s" has the title "%s"', (name, expectedTitle) => {
  expect(getTargetTitle({ name })).toBe(expectedTitle);
});

test('a group keeps its flag, which its avatar does not show', () => {
  expect(getTargetTitle({ name: '🇯🇵 Japan', memberIds: [] })).toBe('🇯🇵 Japan');
});
