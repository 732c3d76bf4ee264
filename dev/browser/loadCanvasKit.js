/** Loads Skia's WebAssembly build from dev/public into the `CanvasKit` global. */
export async function loadCanvasKit() {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    Object.assign(script, { src: '/canvaskit.js', onload: resolve, onerror: reject });
    document.head.append(script);
  });
  window.CanvasKit = await window.CanvasKitInit({ locateFile: (fileName) => `/${fileName}` });
}
