const FRAME_ID = 'print-frame';

/** expo-print ignores `html` in a browser and prints the whole page, so a hidden frame is printed instead. */
export async function printHtml(html: string): Promise<void> {
  // The previous frame was kept, because some browsers read it until their dialog closes.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = html;
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
