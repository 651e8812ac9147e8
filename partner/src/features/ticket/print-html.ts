import { printAsync } from 'expo-print';

/** On iOS, closing the print dialog rejects with this code. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    const isDismissal =
      error instanceof Error && 'code' in error && error.code === DISMISSED_ERROR_CODE;
    if (!isDismissal) throw error;
  }
}
