import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Paragraph } from '../../components/content/Paragraph';
import {
  formatListMarker,
  type MarkdownBlock,
  type TextSpan,
} from '../../domain/markdown';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { addOpacity } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

/** A bare `Text`, so that it inherits the font of its block. */
function Span({ text, isBold, isItalic, url }: TextSpan): ReactElement {
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  const emphasis = [isBold && styles.bold, isItalic && styles.italic];
  if (url === undefined) {
    return <Text style={emphasis}>{text}</Text>;
  }
  return (
    <Text
      role="link"
      onPress={() => openUrl(url)}
      style={[emphasis, styles.link, { color: colors.accent }]}
    >
      {text}
    </Text>
  );
}

function renderSpans(spans: readonly TextSpan[]): ReactElement[] {
  return spans.map((span, index) => <Span key={index} {...span} />);
}

function Block({ block }: { block: MarkdownBlock }): ReactElement {
  const { colors } = useTheme();
  switch (block.type) {
    case 'heading':
      return (
        <AppText variant="heading" role="heading" color={colors.accent}>
          {renderSpans(block.spans)}
        </AppText>
      );
    case 'subheading':
      return (
        <AppText variant="cardTitle" role="heading">
          {renderSpans(block.spans)}
        </AppText>
      );
    case 'paragraph':
      return <Paragraph selectable>{renderSpans(block.spans)}</Paragraph>;
    case 'quote':
      return (
        <View
          style={[
            styles.quote,
            { backgroundColor: addOpacity(colors.accent, 0.1) },
          ]}
        >
          <MarkdownBlocks blocks={block.blocks} />
        </View>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((item, index) => (
            <View key={index} role="listitem" style={styles.listItem}>
              <Paragraph color={colors.accent} style={styles.bold}>
                {formatListMarker(item)}
              </Paragraph>
              <View style={styles.listItemBlocks}>
                <MarkdownBlocks blocks={item.blocks} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'rule':
      return <Divider />;
  }
}

/** The parent sets the gap between blocks. */
export function MarkdownBlocks({
  blocks,
}: {
  blocks: readonly MarkdownBlock[];
}): ReactElement[] {
  return blocks.map((block, index) => <Block key={index} block={block} />);
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
  quote: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.inset },
  list: { gap: SPACE.sm },
  listItem: { flexDirection: 'row', gap: SPACE.sm },
  listItemBlocks: { flex: 1, gap: SPACE.sm },
});
