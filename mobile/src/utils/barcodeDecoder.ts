/** On phones the decoder is part of expo-camera's native module. */
export function loadBarcodeDecoder(): Promise<void> {
  return Promise.resolve();
}
