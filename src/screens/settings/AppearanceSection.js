import ChoiceCard from '../../components/ChoiceCard.js';
import { useSettings } from '../../state/useSettings.js';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function AppearanceSection() {
  const [{ appearance }, change] = useSettings();
  return (
    <ChoiceCard
      label="Appearance"
      options={APPEARANCES}
      value={appearance}
      onChange={(chosen) => change({ appearance: chosen })}
    />
  );
}
