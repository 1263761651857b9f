import { readFileSync, readdirSync } from 'node:fs';
import fc from 'fast-check';
import {
  formatPlainText,
  parseMarkdown,
  splitSections,
} from '../../src/domain/markdown';

const parseSpans = (source) => parseMarkdown(source)[0].spans;

describe('parseMarkdown', () => {
  it('marks bold and italic text, also when nested', () => {
    expect(parseSpans('a **b *c***')).toEqual([
      { text: 'a ' },
      { text: 'b ', isBold: true },
      { text: 'c', isBold: true, isItalic: true },
    ]);
  });

  it.each(['<script>alert(1)</script>', '<img src=x onerror=alert(1)>'])(
    'keeps the raw HTML %s as text',
    (html) => {
      expect(parseSpans(html)).toEqual([{ text: html }]);
    },
  );

  it('keeps the address of a web link', () => {
    expect(parseSpans('[CWA](https://example.com/a)')).toEqual([
      { text: 'CWA', url: 'https://example.com/a' },
    ]);
  });

  it.each([
    'tel:119',
    'intent://scan',
    '/relative',
    '//example.com',
    'file:///etc',
  ])('does not link to %s', (url) => {
    expect(parseSpans(`[label](${url})`).filter((span) => span.url)).toEqual(
      [],
    );
  });

  it('turns an embedded image into a link', () => {
    expect(parseSpans('![A cloud](https://example.com/c.png)')).toEqual([
      { text: 'A cloud', url: 'https://example.com/c.png' },
    ]);
  });

  it('numbers a list from its first number', () => {
    const [list] = parseMarkdown('3. c\n4. d');
    expect(list.items.map(({ number }) => number)).toEqual([3, 4]);
  });

  it('nests a list in a quote', () => {
    expect(parseMarkdown('> - a')).toEqual([
      {
        type: 'quote',
        blocks: [
          {
            type: 'list',
            items: [
              {
                number: null,
                blocks: [{ type: 'paragraph', spans: [{ text: 'a' }] }],
              },
            ],
          },
        ],
      },
    ]);
  });

  it('keeps the text of a code block', () => {
    expect(parseSpans('```\n1 < 2\n```')).toEqual([{ text: '1 < 2' }]);
  });

  it('parses any mix of markup without throwing', () => {
    const unit = fc.constantFrom(...'*_#>-[]()!`\n 1.a<');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60 }), (source) =>
        Array.isArray(parseMarkdown(source)),
      ),
    );
  });

  // CommonMark does not close `**` between Chinese punctuation and a character.
  it('leaves no bold marker in a shipped article', () => {
    const directory = 'server/content/articles';
    const files = readdirSync(directory).flatMap((id) =>
      ['zh-TW', 'en'].map((language) => `${directory}/${id}/${language}.md`),
    );
    expect(
      files.filter((file) =>
        formatPlainText(parseMarkdown(readFileSync(file, 'utf8'))).includes(
          '**',
        ),
      ),
    ).toEqual([]);
  });
});

it('starts a section at each heading, but not at a subheading', () => {
  const sections = splitSections(parseMarkdown('a\n\n## B\n\n### C\n\n## D'));
  expect(sections.map(formatPlainText)).toEqual(['a', 'B\n\nC', 'D']);
});

it('formats plain text with list markers and without emphasis', () => {
  expect(
    formatPlainText(
      parseMarkdown('## Steps\n\n1. **Drop**\n2. Cover\n\n- Hold'),
    ),
  ).toBe('Steps\n\n1. Drop\n2. Cover\n\n• Hold');
});
