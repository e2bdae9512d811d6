import { useState } from 'react';
import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useSettings } from '../../state/useSettings.js';
import FeedbackPreview from './FeedbackPreview.js';
import GameGrid from './GameGrid.js';

const SWITCHES = [
  { name: 'miniGames', label: 'Mini games', caption: 'Offer one after a passed session' },
  { name: 'enthusiastic', label: 'Enthusiastic Mode', caption: 'A party after every answer' },
  { name: 'owl', label: 'Aggressive Owl', caption: 'A stern bird marks your work' },
];

export default function ToysScreen() {
  const [settings, change] = useSettings();
  const [hasSwitchedMode, setHasSwitchedMode] = useState(false);

  function flip(name, isOn) {
    change({ [name]: isOn });
    if (name !== 'miniGames') setHasSwitchedMode(true);
  }

  return (
    <Page>
      <Card>
        {SWITCHES.map(({ name, ...words }) => (
          <SwitchRow
            key={name}
            {...words}
            value={settings[name]}
            onChange={(isOn) => flip(name, isOn)}
          />
        ))}
        <FeedbackPreview isLive={hasSwitchedMode} />
      </Card>
      <GameGrid />
    </Page>
  );
}
