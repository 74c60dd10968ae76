import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { Spinner } from "./components/Placeholders";
import { Dialog, Toast } from "./components/Prompts";
import { CrashBoundary } from "./crashes/CrashBoundary";
import { AccountScope } from "./navigation/AccountScope";
import { AppNavigation } from "./navigation/AppNavigation";
import { BackgroundWork } from "./navigation/BackgroundWork";
import { useLaunch } from "./navigation/useLaunch";
import { TrophyMoment } from "./screens/trophies/TrophyMoment";
import { OnboardingScreen } from "./screens/welcome/OnboardingScreen";
import { WelcomeScreen } from "./screens/welcome/WelcomeScreen";
import { useSessionStore } from "./stores/session";
import { COLUMN_WIDTH } from "./theme/scales";
import { useLook } from "./theme/useLook";

function Stage(): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (!session) return <WelcomeScreen />;
  return (
    <AccountScope key={session.token} session={session}>
      <BackgroundWork />
      {session.user.displayName ? <AppNavigation /> : <OnboardingScreen />}
      <TrophyMoment />
    </AccountScope>
  );
}

export function App(): ReactNode {
  const { colors } = useLook();
  // Above the boundary, so that the way back from a crash does not follow the opening link again.
  const ready = useLaunch();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.page }}>
      <SafeAreaView edges={["left", "right"]} style={styles.page}>
        <View role="main" style={styles.column}>
          <CrashBoundary>{ready ? <Stage /> : <Spinner />}</CrashBoundary>
          <Toast />
          <Dialog />
        </View>
      </SafeAreaView>
      <StatusBar style="auto" />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH },
});
