declare global {
  /** Puts a picture, or with null an empty table, in front of the page's camera. */
  var holdUp: (base64: string | null) => Promise<void>;
}

/**
 * Runs in the page before the app does. Chromium's own fake camera plays one file for as long as
 * the browser lives, so this swaps its picture for a canvas. Permission is still the browser's.
 */
export function installLens() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
  const context = canvas.getContext('2d');
  let picture: ImageBitmap | null = null;

  // A canvas gives its stream a frame only when it is drawn on.
  function draw() {
    if (!context) return;
    context.fillStyle = '#7d6244';
    if (picture) context.drawImage(picture, 0, 0, canvas.width, canvas.height);
    else context.fillRect(0, 0, canvas.width, canvas.height);
  }

  globalThis.holdUp = async (base64) => {
    const bytes = Uint8Array.from(atob(base64 ?? ''), (letter) => letter.charCodeAt(0));
    picture = base64 ? await createImageBitmap(new Blob([bytes])) : null;
    draw();
  };

  const { mediaDevices } = navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async () => {
    (await open({ video: true })).getTracks().forEach((track) => track.stop());
    const stream = canvas.captureStream();
    const timer = setInterval(() => (stream.active ? draw() : clearInterval(timer)), 100);
    return stream;
  };
}
