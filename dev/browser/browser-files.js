import { getDocumentAsync } from 'expo-document-picker';

const PRINT_FRAME_ID = 'print-frame';

export async function downloadText(text, { fileName, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the print dialog on `html`. The frame stays, as `print` does not block in every browser. */
export async function printHtml(html, { fileName }) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, hidden: true, srcdoc: html });
  await new Promise(resolve => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

export async function pickBrowserFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) {
    return null;
  }
  const [{ file }] = assets;
  return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
}
