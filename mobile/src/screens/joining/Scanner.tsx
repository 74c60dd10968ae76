import { Camera, CameraView } from "expo-camera";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { loadLater } from "../../components/loadLater";
import { Notice } from "../../components/Notice";
import { Explainer, Spinner } from "../../components/Placeholders";
import { Words } from "../../components/Words";
import { appParts } from "../../parts";
import { corner } from "../../theme/scales";
import { loadBarcodeDecoder } from "../../utils/barcodeDecoder";
import { scannedCode } from "./scannedCode";

function CameraScanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { t } = useTranslation("joining");
  const [allowed, setAllowed] = useState<boolean>();
  const [sawForeignQr, setSawForeignQr] = useState(false);
  // The camera reports the same QR many times a second.
  const found = useRef(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAllowed(granted),
      () => setAllowed(false),
    );
  }, []);

  function examine({ data }: { data: string }): void {
    if (found.current) return;
    const code = scannedCode(data, appParts().serverUrl);
    if (!code) return setSawForeignQr(true);
    found.current = true;
    onCode(code);
  }

  if (allowed === undefined) return <Spinner />;
  if (!allowed)
    return (
      <Explainer icon="videocam-off-outline" tone="warning" title={t("scan.deniedTitle")} text={t("scan.denied")} />
    );
  return (
    <>
      <View style={styles.viewfinder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={examine}
          onMountError={() => setAllowed(false)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {sawForeignQr && <Notice tone="warning" text={t("scan.foreign")} />}
      <Words color="soft" centered>
        {t("scan.aim")}
      </Words>
    </>
  );
}

export const Scanner = loadLater(async () => {
  await loadBarcodeDecoder();
  return CameraScanner;
});

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: corner.xl, overflow: "hidden", backgroundColor: "#000000" },
});
