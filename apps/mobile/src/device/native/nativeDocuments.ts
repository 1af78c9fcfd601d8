import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** In points. Android takes its margins from the document's @page rule, and iOS from this option. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export async function sharePdf(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
