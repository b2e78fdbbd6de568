import { saveFile } from './saveFile';

/** A phone's share sheet offers its PDF viewers. */
export const openPdf = (dataUrl: string, name: string): Promise<void> => saveFile(dataUrl, `${name}.pdf`);
