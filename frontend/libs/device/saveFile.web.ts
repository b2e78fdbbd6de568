export async function saveFile(dataUrl: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: dataUrl, download: name }).click();
}
