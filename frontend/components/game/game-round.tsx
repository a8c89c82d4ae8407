import { letterMarks, type Game } from '@buurtbaken/schemas/game';
import { GAME_MAX_GUESSES, GAME_WORD_LENGTH } from '@buurtbaken/schemas/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { AdSlot } from '@/components/ads/ad-slot';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useGuessInput } from '@/hooks/use-guess-input';
import { useRealKeyboard } from '@/hooks/use-real-keyboard';
import { useT } from '@/hooks/use-t';
import { vibrate } from '@/services/haptics';
import { Board } from './board';
import { GameResult } from './game-result';
import { Keyboard } from './keyboard';
import { FLIP_MS, FLIP_STAGGER_MS } from './tile';

/** The last row has flipped, and the player has had a moment with the result. */
const AD_DELAY_MS = GAME_WORD_LENGTH * FLIP_STAGGER_MS + FLIP_MS + 1200;

/** A game that has been started: the board, with the keyboard or, at the end, the result. */
export function GameRound({ game }: { game: Game }): ReactNode {
  const t = useT();
  const isFocused = useIsFocused();
  const isPlaying = game.status === 'playing';
  const [ad, setAd] = useState<'none' | 'due' | 'open'>('none');

  const { draft, problem, refusals, press } = useGuessInput(game, ({ status }) => {
    if (status === 'won') vibrate('success');
    if (status !== 'playing') setAd('due');
  });
  useRealKeyboard(press, isPlaying && isFocused);

  useEffect(() => {
    if (ad !== 'due' || !isFocused) return;
    const timer = setTimeout(() => setAd('open'), AD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ad, isFocused]);

  useAnnouncement(problem);

  return (
    <>
      <Board guesses={game.guesses} draft={draft} refusals={refusals} isOver={!isPlaying} />
      {isPlaying ? (
        <>
          <Text
            variant="meta"
            role="status"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            tone={problem ? 'danger' : 'muted'}
            className="text-center text-sm"
          >
            {problem ??
              t('game.attempt', { number: game.guesses.length + 1, total: GAME_MAX_GUESSES })}
          </Text>
          <Keyboard marks={letterMarks(game.guesses)} onKey={press} />
        </>
      ) : (
        <GameResult game={game} />
      )}
      {ad === 'open' && isFocused && <AdSlot kind="interstitial" onClose={() => setAd('none')} />}
    </>
  );
}
