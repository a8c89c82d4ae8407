import type { Mark } from '@buurtbaken/schemas/game';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { LetterFace } from './letter-face';

export const FLIP_MS = 320;
export const FLIP_STAGGER_MS = 160;

interface TileProps {
  letter: string;
  mark?: Mark;
  place: number;
  size: number;
}

/** Flips over when it gets its mark. Reanimated skips that where motion is reduced. */
export function Tile({ letter, mark, place, size }: TileProps): ReactNode {
  const turn = useSharedValue(mark ? 1 : 0);
  useEffect(() => {
    if (mark) turn.set(withDelay(place * FLIP_STAGGER_MS, withTiming(1, { duration: FLIP_MS })));
  }, [mark, place, turn]);

  const flip = useAnimatedStyle(() => ({ transform: [{ scaleY: Math.abs(1 - 2 * turn.get()) }] }));
  const back = useAnimatedStyle(() => ({ opacity: turn.get() > 0.5 ? 1 : 0 }));
  const face = { letter, fontSize: size * 0.5 };

  return (
    <Animated.View style={[{ width: size, height: size }, flip]}>
      <LetterFace
        {...face}
        className={letter ? 'border-2 border-input' : 'border-2 border-input/30'}
      />
      <Animated.View style={[StyleSheet.absoluteFill, back]}>
        {mark && <LetterFace {...face} mark={mark} />}
      </Animated.View>
    </Animated.View>
  );
}
