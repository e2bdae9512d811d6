import DeviceProvider from './DeviceProvider.js';
import NoticeProvider from './NoticeProvider.js';
import ProposalsProvider from './ProposalsProvider.js';
import ReminderProvider from './ReminderProvider.js';
import SpeechProvider from './SpeechProvider.js';
import StreakProvider from './StreakProvider.js';
import SyncProvider from './SyncProvider.js';

// Outermost first: each may use those before it.
const PROVIDERS = [
  DeviceProvider,
  NoticeProvider,
  SpeechProvider,
  StreakProvider,
  SyncProvider,
  ProposalsProvider,
  ReminderProvider,
];

export default function AppProviders({ children }) {
  return PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, children);
}
