import { getLocales } from 'expo-localization';

/** What this device writes between whole numbers and tenths: a comma in Hungary. */
export const decimalMark = () => getLocales()[0].decimalSeparator;
