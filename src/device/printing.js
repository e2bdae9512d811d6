import { printAsync } from 'expo-print';

// iOS prints to the paper's edge unless it is given margins, in points. Android reads the page's own.
const MARGINS = { top: 51, right: 51, bottom: 51, left: 51 };

/** Opens the system's print dialog on this page. */
export async function printPage(html) {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    // iOS rejects when the learner closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
