import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';

import { useReducedMotion } from '../../hooks/platform/useReducedMotion';
import { usePalette } from '../../theme/ThemeScope';

const SPARKS = 10;
const DURATION_MS = 650;

/** Sparks that fly out from the middle of the parent, once. */
export function Burst({ reach }: { reach: number }): ReactElement | null {
  const isReduced = useReducedMotion();
  const { accent } = usePalette();
  const [flight] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReduced) return undefined;
    const animation = Animated.timing(flight, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [flight, isReduced]);

  if (isReduced) return null;
  const opacity = flight.interpolate({ inputRange: [0, 0.2, 0.7, 1], outputRange: [0, 1, 1, 0] });
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {Array.from({ length: SPARKS }, (_, index) => (
        <Animated.View
          key={index}
          style={{
            position: 'absolute',
            width: 4,
            height: 8,
            borderRadius: 2,
            backgroundColor: accent,
            opacity,
            transform: [
              { rotate: `${(360 * index) / SPARKS}deg` },
              {
                translateY: flight.interpolate({
                  inputRange: [0, 1],
                  outputRange: [12, index % 2 ? reach : reach * 0.75],
                }),
              },
            ],
          }}
        />
      ))}
    </View>
  );
}
