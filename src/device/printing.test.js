import { device } from '../../test/device.js';
import { printPage } from './printing.js';

const failure = (code) => Object.assign(new Error(code), { code });

test('a page is given margins of 18 mm, of which iOS has none by itself', async () => {
  await printPage('<p>Szia</p>');
  expect(device.printed.margins).toEqual({ top: 51, right: 51, bottom: 51, left: 51 });
});

test('closing the dialog is no failure, and a failed job is', async () => {
  device.printError = failure('ERR_PRINT_INCOMPLETE');
  await expect(printPage('<p>Szia</p>')).resolves.toBeUndefined();
  device.printError = failure('ERR_PRINTING_JOB_FAILED');
  await expect(printPage('<p>Szia</p>')).rejects.toBe(device.printError);
});
