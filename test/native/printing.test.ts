import { expect, jest, test } from '@jest/globals';
import { printAsync } from 'expo-print';
import { printHtml } from '../../partner/src/features/ticket/print-html';

jest.mock('expo-print');

function failPrinting(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error('Not printed'), { code }));
}

test('closing the print dialog is not an error', async () => {
  failPrinting('ERR_PRINT_INCOMPLETE');

  await expect(printHtml('<p>Ticket</p>')).resolves.toBeUndefined();
});

test('any other failure to print is thrown', async () => {
  failPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(printHtml('<p>Ticket</p>')).rejects.toThrow('Not printed');
});
