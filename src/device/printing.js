import { printAsync } from 'expo-print';

/** Opens the system's print dialog on this page. */
export async function printPage(html) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the learner closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
