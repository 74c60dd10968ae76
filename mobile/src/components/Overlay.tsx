import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface Props {
  label: string;
  /** Called on Android's back button and a browser's Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Renders its children above the whole window, including any earlier overlay. */
export function Overlay({ label, onRequestClose, children }: Props): ReactNode {
  // On iOS a Modal is a presented view controller, which fails to appear while another one is open or closing.
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose} aria-label={label}>
      {children}
    </Modal>
  );
}
