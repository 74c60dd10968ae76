import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import decoderAddress from "zxing-wasm/reader/zxing_reader.wasm";

// expo-camera uses the global detector if there is one, and otherwise fetches a decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });
Object.assign(globalThis, { BarcodeDetector });

export { Camera, CameraView } from "expo-camera";
