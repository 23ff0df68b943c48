const JPEG_QUALITY = 0.85;
const COVER_ASPECT_RATIO = 3 / 2;

/** Returns a base64 JPEG. An SVG that is loaded as an image runs no script and sends no request. */
export async function rasterizeSvg(svg: Uint8Array<ArrayBuffer>, widthPx: number): Promise<string> {
  const image = new Image(widthPx);
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  // An SVG with only a viewBox has no natural size, so layout has to supply its height.
  document.body.append(image);
  try {
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = () => reject(new Error(`Input of ${svg.length} bytes is not an SVG image`));
    });
    const canvas = document.createElement('canvas');
    canvas.width = widthPx;
    canvas.height = image.height || widthPx * COVER_ASPECT_RATIO;
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
  } finally {
    URL.revokeObjectURL(image.src);
    image.remove();
  }
}
