import { useLayoutEffect, useMemo } from 'react';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ExampleList from '../../components/ExampleList.js';
import Heading from '../../components/Heading.js';
import MarkdownText from '../../components/markdown/MarkdownText.js';
import Page from '../../components/Page.js';
import RichText from '../../components/RichText.js';
import WordTaps from '../../components/tappable/WordTaps.js';
import VoiceNotice from '../../components/VoiceNotice.js';
import { topicPage } from '../../learning/topicPages.js';

export default function TopicScreen({ navigation, route }) {
  const { pageId, isOverDrill } = route.params;
  const page = useMemo(() => topicPage(pageId), [pageId]);
  useLayoutEffect(() => navigation.setOptions({ title: page.title }), [navigation, page]);

  const drill = (topicId) => navigation.navigate('DrillSetup', { topicId });
  // A second drill would bury the one under way, and finishing it would abandon both.
  const footer = isOverDrill ? (
    <Button label="Back to the questions" onPress={() => navigation.goBack()} />
  ) : (
    <Button label="Drill this" onPress={() => drill(page.id)} />
  );

  return (
    <Page footer={footer}>
      {/* Focusable, so that a keyboard can scroll the page when every speaker is disabled. */}
      <Card tabIndex={0}>
        <RichText variant="heading" color="ending" centred>
          {page.summary}
        </RichText>
        <WordTaps>
          <MarkdownText>{page.bodyMarkdown}</MarkdownText>
        </WordTaps>
      </Card>
      <Heading>Examples</Heading>
      <Card>
        <ExampleList examples={page.examples} />
      </Card>
      <VoiceNotice />
      <Heading>The usual mistake</Heading>
      <Card tone="sheet">
        <RichText>{page.mistake}</RichText>
      </Card>
      {page.earTopicId && !isOverDrill && (
        <Button kind="secondary" label="Drill this by ear" onPress={() => drill(page.earTopicId)} />
      )}
    </Page>
  );
}
