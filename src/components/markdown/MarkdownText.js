import { StyleSheet, Text, View } from 'react-native';
import Markdown, { AstRenderer, MarkdownIt } from 'react-native-markdown-display';
import { GAP } from '../../theme.js';
import AppText from '../AppText.js';
import { keepSuffixesWhole } from '../markedText.js';
import Title from '../Title.js';
import WrongForm from '../WrongForm.js';
import HungarianSpan from './HungarianSpan.js';
import Table from './Table.js';

const textOf = (node) => (node.type === 'text' ? node.content : node.children.map(textOf).join(''));
const passOn = (_, children) => children;

// Cells and rows are passed up as data, because the table measures its columns before it draws.
const cell = (node, content) => ({
  text: textOf(node),
  isHungarian: node.children[0].children.every((span) => span.type === 'em'),
  content,
});

const list = (node, items) => (
  <View key={node.key} role="list" style={styles.list}>
    {items}
  </View>
);

// The marks mean what they do in RichText: *Hungarian*, **bold** and ~~a wrong form~~.
const RULES = {
  body: (_, blocks) => <View style={styles.body}>{blocks}</View>,
  heading2: (node, words) => <Title key={node.key}>{words}</Title>,
  paragraph: (node, words) => <AppText key={node.key}>{words}</AppText>,
  bullet_list: list,
  ordered_list: list,
  list_item: (node, words, [parent]) => (
    <View key={node.key} role="listitem" style={styles.item}>
      <AppText>{parent.type === 'ordered_list' ? `${node.index + 1}.` : '•'}</AppText>
      <AppText style={styles.itemWords}>{words}</AppText>
    </View>
  ),
  table: (node, sections) => <Table key={node.key} rows={sections.flat()} />,
  thead: passOn,
  tbody: passOn,
  tr: passOn,
  th: cell,
  td: cell,
  textgroup: passOn,
  text: (node) => keepSuffixesWhole(node.content),
  em: (node, words) => (
    <HungarianSpan key={node.key} text={textOf(node)} style={styles.bold}>
      {words}
    </HungarianSpan>
  ),
  strong: (node, words) => (
    <Text key={node.key} style={styles.bold}>
      {words}
    </Text>
  ),
  s: (node, words) => <WrongForm key={node.key}>{words}</WrongForm>,
};

const parser = MarkdownIt({ typographer: false });
const renderer = new AstRenderer(RULES, {});

/** Our own Markdown, for use inside a card. Inside WordTaps too, its Hungarian can be tapped. */
export default function MarkdownText({ children }) {
  return (
    <Markdown markdownit={parser} renderer={renderer}>
      {children}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: GAP },
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: 6 },
  itemWords: { flex: 1 },
  bold: { fontWeight: 'bold' },
});
