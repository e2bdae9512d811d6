import { useLayoutEffect } from 'react';
import MenuCard from '../../components/MenuCard.js';
import Page from '../../components/Page.js';
import { kindTitle, topicPagesOf } from '../../learning/topicPages.js';

export default function TopicListScreen({ navigation, route }) {
  const { kind } = route.params;
  useLayoutEffect(() => navigation.setOptions({ title: kindTitle(kind) }), [navigation, kind]);

  return (
    <Page>
      {topicPagesOf(kind).map(({ id, title, summary }) => (
        <MenuCard
          key={id}
          title={title}
          subtitle={summary}
          onPress={() => navigation.navigate('Topic', { pageId: id })}
        />
      ))}
    </Page>
  );
}
