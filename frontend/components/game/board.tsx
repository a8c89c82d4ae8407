import type { Guess, Mark } from '@buurtbaken/schemas/game';
import { GAME_MAX_GUESSES, GAME_WORD_LENGTH } from '@buurtbaken/schemas/limits';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useT } from '@/hooks/use-t';
import { Tile } from './tile';

const GAP = 5;
const TILE_SIZE = { min: 20, legible: 32, max: 64 };
const SHAKE_OFFSETS = [-10, 10, -8, 8, -4, 0];

interface RowProps {
  number: number;
  word: string;
  marks?: Mark[];
  size: number;
  /** The row shakes each time this rises. */
  shakes: number;
}

function Row({ number, word, marks, size, shakes }: RowProps): ReactNode {
  const t = useT();
  const offset = useSharedValue(0);
  const shaken = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (shakes === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((to) => withTiming(to, { duration: 70 }))));
  }, [shakes, offset]);

  const spoken = [...word.toUpperCase()].map((letter, place) =>
    marks?.[place] ? `${letter} ${t(`game.marks.${marks[place]}`)}` : letter,
  );
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('game.row', { number, letters: spoken.join(', ') || t('game.emptyRow') })}
      style={[{ flexDirection: 'row', gap: GAP }, shaken]}
    >
      {Array.from({ length: GAME_WORD_LENGTH }, (_, place) => (
        <Tile key={place} letter={word.charAt(place)} mark={marks?.[place]} {...{ place, size }} />
      ))}
    </Animated.View>
  );
}

interface BoardProps {
  guesses: Guess[];
  draft: string;
  /** How often the row that is being typed has been refused. */
  refusals: number;
  /** Without a keyboard to keep in view, the page may scroll. */
  isOver: boolean;
}

const heightOf = (rows: number, tileSize: number): number => rows * (tileSize + GAP) - GAP;

/**
 * Takes the height that is left, and sizes its tiles to fit. On a short screen the empty rows give
 * way first, so that the guesses and the keyboard stay in view together.
 */
export function Board({ guesses, draft, refusals, isOver }: BoardProps): ReactNode {
  const [height, setHeight] = useState(heightOf(GAME_MAX_GUESSES, TILE_SIZE.legible));
  const rowsInUse = Math.min(GAME_MAX_GUESSES, guesses.length + 1);
  const rowsThatFit = Math.floor((height + GAP) / (TILE_SIZE.legible + GAP));
  const rows = Math.min(GAME_MAX_GUESSES, Math.max(rowsInUse, rowsThatFit));
  const size = Math.min(TILE_SIZE.max, Math.floor((height + GAP) / rows) - GAP);

  return (
    <View
      className="flex-1"
      style={{ minHeight: heightOf(rowsInUse, isOver ? TILE_SIZE.legible : TILE_SIZE.min) }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View className="absolute inset-0 items-center justify-center" style={{ gap: GAP }}>
        {Array.from({ length: rows }, (_, index) => {
          const isCurrent = index === guesses.length;
          return (
            <Row
              key={index}
              number={index + 1}
              word={isCurrent ? draft : ''}
              size={size}
              shakes={isCurrent ? refusals : 0}
              {...guesses[index]}
            />
          );
        })}
      </View>
    </View>
  );
}
