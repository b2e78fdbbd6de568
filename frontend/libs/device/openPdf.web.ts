import { MINUTE } from '@dodam/domain/rules/time';

/** Shows the PDF in a new tab, from memory. A browser opens no `data:` address there. */
export async function openPdf(dataUrl: string): Promise<void> {
  const bytes = Uint8Array.from(atob(dataUrl.slice(dataUrl.indexOf(',') + 1)), (byte) => byte.charCodeAt(0));
  const address = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  window.open(address, '_blank', 'noopener');
  setTimeout(() => URL.revokeObjectURL(address), MINUTE);
}
