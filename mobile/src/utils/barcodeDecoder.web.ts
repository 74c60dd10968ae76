import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";

/** Sets the global `BarcodeDetector`. Without one, expo-camera fetches a decoder from a CDN. */
export async function loadBarcodeDecoder(): Promise<void> {
  // The same import() as in expo-camera. Metro moves a module that two chunks share into the initial bundle.
  const { BarcodeDetector, prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });
  Object.assign(globalThis, { BarcodeDetector });
}
