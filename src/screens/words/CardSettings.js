import AppText from '../../components/AppText.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import { useSettings } from '../../state/useSettings.js';

const NEW_PER_DAY = [5, 10, 20, 30, 50].map((value) => ({ value, label: String(value) }));
const FRONTS = [
  { value: 'hu', label: 'Hungarian' },
  { value: 'en', label: 'English' },
  { value: 'ear', label: 'By ear' },
  { value: 'mixed', label: 'Mixed' },
];
const SPEAKING = [
  { value: false, label: 'When I tap' },
  { value: true, label: 'By itself' },
];

/** How flashcards are asked, in Settings and during a review. `style` is each card's. */
export default function CardSettings({ style }) {
  const [{ newCardsPerDay, cardFront, speaksCards }, change] = useSettings();
  return (
    <>
      <ChoiceCard
        style={style}
        label="New cards a day"
        options={NEW_PER_DAY}
        value={newCardsPerDay}
        onChange={(count) => change({ newCardsPerDay: count })}
      >
        <AppText variant="small">
          From sections, lessons and imports. A word that you add singly is due at once.
        </AppText>
      </ChoiceCard>
      <ChoiceCard
        style={style}
        label="A card shows first"
        options={FRONTS}
        value={cardFront}
        onChange={(front) => change({ cardFront: front })}
      />
      <ChoiceCard
        style={style}
        label="A card speaks"
        options={SPEAKING}
        value={speaksCards}
        onChange={(speaks) => change({ speaksCards: speaks })}
      />
    </>
  );
}
