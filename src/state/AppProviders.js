import DeviceProvider from './DeviceProvider.js';
import NoticeProvider from './NoticeProvider.js';
import SpeechProvider from './SpeechProvider.js';
import StreakProvider from './StreakProvider.js';

// Outermost first: each may use those before it.
const PROVIDERS = [DeviceProvider, NoticeProvider, SpeechProvider, StreakProvider];

export default function AppProviders({ children }) {
  return PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children);
}
