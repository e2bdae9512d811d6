import { useMemo } from 'react';
import Page from '../../components/Page.js';
import { paragraphsOf } from '../../learning/reader/pasted.js';
import { bundledText, isBundledText } from '../../learning/reader/texts.js';
import { useStored } from '../../state/useStored.js';
import { readPastedText } from '../../storage/pastedTexts.js';
import NotFoundScreen from '../navigation/NotFoundScreen.js';
import TextScreen from './TextScreen.js';

/** Finds the text of an address, bundled or pasted. */
export default function TextGate(props) {
  const { textId } = props.route.params;
  const pasted = useStored(['pastedText'], readPastedText, textId);
  const body = pasted?.text;
  const text = useMemo(() => {
    if (isBundledText(textId)) return bundledText(textId);
    return body && { paragraphs: paragraphsOf(body) };
  }, [textId, body]);
  if (text) return <TextScreen key={textId} {...props} text={text} />;
  return pasted === null ? <NotFoundScreen {...props} /> : <Page />;
}
