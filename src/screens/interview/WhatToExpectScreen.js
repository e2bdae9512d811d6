import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import MarkdownText from '../../components/markdown/MarkdownText.js';
import Page from '../../components/Page.js';
import WordTaps from '../../components/tappable/WordTaps.js';
import Title from '../../components/Title.js';
import { PLAIN_STATEMENTS, WHAT_TO_EXPECT } from '../../content/interview/whatToExpect.js';

export default function WhatToExpectScreen() {
  return (
    <Page>
      <Card tone="sheet">
        <Title>Three things to know first</Title>
        {PLAIN_STATEMENTS.map((statement) => (
          <AppText key={statement}>{statement}</AppText>
        ))}
      </Card>
      <Card>
        <WordTaps>
          <MarkdownText>{WHAT_TO_EXPECT}</MarkdownText>
        </WordTaps>
      </Card>
    </Page>
  );
}
