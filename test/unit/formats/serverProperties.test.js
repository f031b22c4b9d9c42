import fc from 'fast-check';
import {
  PROTOCOLS,
  normalizeServer,
  validateServer,
} from '../../../src/formats/protocols';
import { formatShareLink } from '../../../src/formats/servers';
import translations from '../../../src/locales/en/formats.json';
import cases from '../../fixtures/formats/cases.json';
import { createServerArbitrary } from './serverArbitraries';
import { parseText } from './serverHelpers';

fc.configureGlobal({
  seed: 20270108,
  numRuns: 200,
});

const SYNTAX_TOKENS = [
  ...':/?#@&=%+,;|"\'\\ \t\n\r[]{}*!<>-\0',
  ...['vmess://', 'ss://', 'hy2://', 'https://', 'sub://', 'clash://'],
  ...['proxies:\n', '  - ', '<<: ', '[Proxy]\n', '__proto__', 'constructor'],
];

const syntaxArbitrary = fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS) });

const mutatedCaseArbitrary = fc
  .tuple(fc.constantFrom(...cases), fc.nat(), fc.nat(20), syntaxArbitrary)
  .map(([{ input }, offset, deleteCount, insertion]) => {
    const index = offset % input.length;
    return input.slice(0, index) + insertion + input.slice(index + deleteCount);
  });

const inputArbitrary = fc.oneof(
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  { arbitrary: syntaxArbitrary, weight: 1 },
  { arbitrary: mutatedCaseArbitrary, weight: 6 },
);

function assertForAnyInput(checkResult) {
  fc.assert(
    fc.property(inputArbitrary, text => checkResult(parseText(text))),
    { numRuns: 1000 },
  );
}

describe('any text', () => {
  test('gives a server or a skipped entry', () => {
    assertForAnyInput(({ servers, skipped }) => {
      expect(servers.length + skipped.length).toBeGreaterThan(0);
    });
  });

  test('gives only servers that the editor accepts', () => {
    assertForAnyInput(({ servers }) => {
      servers.forEach(server => expect(validateServer(server)).toEqual({}));
    });
  });

  test('gives only reasons that have a translation', () => {
    assertForAnyInput(({ skipped }) => {
      skipped.forEach(({ reason }) =>
        expect(translations.skipped).toHaveProperty(reason),
      );
    });
  });

  test('gives only servers that survive sharing', () => {
    assertForAnyInput(({ servers }) => {
      const links = servers.map(formatShareLink).join('\n');
      expect(parseText(links).servers).toEqual(servers);
    });
  });
});

describe.each(Object.keys(PROTOCOLS))('any %s server', protocol => {
  test('imports from its share link unchanged', () => {
    fc.assert(
      fc.property(createServerArbitrary(protocol), server => {
        expect(parseText(formatShareLink(server)).servers).toEqual([server]);
      }),
    );
  });

  test('is unchanged by a second normalization', () => {
    fc.assert(
      fc.property(createServerArbitrary(protocol), server => {
        expect(normalizeServer(server)).toEqual(server);
      }),
    );
  });
});
