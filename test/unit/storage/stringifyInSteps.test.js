import fc from 'fast-check';
import { stringifyInSteps } from '../../../src/utils/stringifyInSteps';
import { runToCompletion } from '../../../src/utils/timeSlicing';

test('the text equals that of JSON.stringify', () => {
  const valueArbitrary = fc.oneof(
    fc.constant(undefined),
    fc.jsonValue(),
    fc.array(fc.string(), { maxLength: 350, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.dictionary(fc.string(), valueArbitrary), object => {
      expect(runToCompletion(stringifyInSteps(object))).toBe(
        JSON.stringify(object),
      );
    }),
    { seed: 1 },
  );
});
