import MarkdownIt from 'markdown-it';
import type Token from 'markdown-it/lib/token.mjs';
import { isWebUrl } from './webUrl';

export interface TextSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  url?: string;
}

export interface ListItem {
  /** Null in a bulleted list. */
  number: number | null;
  blocks: MarkdownBlock[];
}

export type MarkdownBlock =
  | { type: 'heading' | 'subheading' | 'paragraph'; spans: TextSpan[] }
  | { type: 'quote'; blocks: MarkdownBlock[] }
  | { type: 'list'; items: ListItem[] }
  | { type: 'rule' };

interface TokenNode {
  token: Token;
  children: TokenNode[];
}

const parser = new MarkdownIt('commonmark', { html: false });

/** markdown-it emits a flat stream, in which `nesting` is 1 on an opening token and -1 on a closing one. */
function nestTokens(tokens: readonly Token[]): TokenNode[] {
  const roots: TokenNode[] = [];
  const openNodes: TokenNode[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      openNodes.pop();
      continue;
    }
    const node = { token, children: nestTokens(token.children ?? []) };
    (openNodes.at(-1)?.children ?? roots).push(node);
    if (token.nesting === 1) {
      openNodes.push(node);
    }
  }
  return roots;
}

function createSpans(
  nodes: readonly TokenNode[],
  style: Omit<TextSpan, 'text'> = {},
): TextSpan[] {
  return nodes.flatMap(({ token, children }) => {
    switch (token.type) {
      case 'inline':
        return createSpans(children, style);
      case 'strong_open':
        return createSpans(children, { ...style, isBold: true });
      case 'em_open':
        return createSpans(children, { ...style, isItalic: true });
      // An embedded image is a link, so reading an article contacts no other host.
      case 'image':
      case 'link_open': {
        const url = token.attrGet('href') ?? token.attrGet('src');
        return createSpans(children, isWebUrl(url) ? { ...style, url } : style);
      }
      case 'softbreak':
      case 'hardbreak':
        return [{ text: '\n' }];
      default:
        return token.content === '' ? [] : [{ ...style, text: token.content }];
    }
  });
}

function createList(
  items: readonly TokenNode[],
  firstNumber: number | null,
): MarkdownBlock {
  return {
    type: 'list',
    items: items.map(({ children }, index) => ({
      number: firstNumber === null ? null : firstNumber + index,
      blocks: children.map(createBlock),
    })),
  };
}

function createBlock({ token, children }: TokenNode): MarkdownBlock {
  switch (token.type) {
    case 'heading_open':
      return {
        type: ['h1', 'h2'].includes(token.tag) ? 'heading' : 'subheading',
        spans: createSpans(children),
      };
    case 'paragraph_open':
      return { type: 'paragraph', spans: createSpans(children) };
    case 'blockquote_open':
      return { type: 'quote', blocks: children.map(createBlock) };
    case 'bullet_list_open':
      return createList(children, null);
    case 'ordered_list_open':
      return createList(children, Number(token.attrGet('start') ?? 1));
    case 'hr':
      return { type: 'rule' };
    default:
      return { type: 'paragraph', spans: [{ text: token.content.trimEnd() }] };
  }
}

/** Raw HTML and code stay plain text, and only http(s) links keep their `url`. */
export function parseMarkdown(source: string): MarkdownBlock[] {
  return nestTokens(parser.parse(source, {})).map(createBlock);
}

/** Starts a section at each heading. */
export function splitSections(
  blocks: readonly MarkdownBlock[],
): MarkdownBlock[][] {
  const sections: MarkdownBlock[][] = [];
  for (const block of blocks) {
    const section = sections.at(-1);
    if (section && block.type !== 'heading') {
      section.push(block);
    } else {
      sections.push([block]);
    }
  }
  return sections;
}

export function formatListMarker({ number }: ListItem): string {
  return number === null ? '•' : `${number}.`;
}

function formatBlock(block: MarkdownBlock): string {
  switch (block.type) {
    case 'quote':
      return formatPlainText(block.blocks);
    case 'list':
      return block.items
        .map(
          (item) => `${formatListMarker(item)} ${formatPlainText(item.blocks)}`,
        )
        .join('\n');
    case 'rule':
      return '—';
    default:
      return block.spans.map(({ text }) => text).join('');
  }
}

export function formatPlainText(blocks: readonly MarkdownBlock[]): string {
  return blocks.map(formatBlock).join('\n\n');
}
