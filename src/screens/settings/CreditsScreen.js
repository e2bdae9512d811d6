import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import Title from '../../components/Title.js';

const CREDITS = {
  'Who wrote this':
    'The lessons, meanings, sentences and pictures were written by AI models. The Hungarian is checked with a spelling checker and against published tables, but no native speaker has reviewed it. There is no official exam syllabus, and Ragozó claims none.',
  'Words and their classes':
    'Derived from Magyar Ispell, the Hungarian Hunspell dictionary by László Németh and Ferenc Godó, under the Mozilla Public License.',
  'Checking and choosing':
    'Forms were measured against English Wiktionary, by its contributors, through UniMorph and SIGMORPHON (CC BY-SA 3.0). Words were chosen with FrequencyWords by Hermit Dave, from OpenSubtitles (CC BY-SA 4.0). Neither is included in the app.',
  'Type and icons':
    'Montserrat by the Montserrat Project Authors (SIL Open Font License). Ionicons by Ionic (MIT License).',
  Software:
    'Built on React Native, Expo, React Navigation, SQLite, Luxon and Lottie. The layout follows pealim2, a Hebrew verb trainer by rosenbergvic72.',
};

export default function CreditsScreen() {
  return (
    <Page>
      {Object.entries(CREDITS).map(([title, text]) => (
        <Card key={title} tabIndex={0}>
          <Title>{title}</Title>
          <AppText>{text}</AppText>
        </Card>
      ))}
    </Page>
  );
}
