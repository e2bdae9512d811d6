import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import AppText from './AppText.js';
import Hungarian from './Hungarian.js';
import { keepSuffixesWhole, spansOf } from './markedText.js';
import WrongForm from './WrongForm.js';

const SPAN_VIEWS = {
  plain: Fragment,
  bold: (props) => <Text style={styles.bold} {...props} />,
  hungarian: (props) => <Hungarian style={styles.bold} {...props} />,
  wrong: WrongForm,
};

/** Our own marked text. What a learner typed goes in AppText, where marks mean nothing. */
export default function RichText({ children, ...props }) {
  return (
    <AppText {...props}>
      {spansOf(children).map(({ kind, text }, index) => {
        const Span = SPAN_VIEWS[kind];
        return <Span key={index}>{keepSuffixesWhole(text)}</Span>;
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: 'bold' },
});
