import { useEffect, type ReactNode } from "react";
import Animated, {
  ReduceMotion,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const BEATS = [0, 0.25, 0.5, 0.75, 1];

/** Swells and rocks what it holds, once. With reduced motion it stays still. */
export function Flourish({ children }: { children: ReactNode }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 1100, reduceMotion: ReduceMotion.System }));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), BEATS, [1, 1.35, 1.35, 1.2, 1]) },
      { rotate: `${interpolate(progress.get(), BEATS, [0, -14, 14, -8, 0])}deg` },
    ],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
