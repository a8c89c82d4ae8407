import type { Game } from '@buurtbaken/schemas/game';
import { GAME_WORD_LENGTH } from '@buurtbaken/schemas/limits';
import { useState } from 'react';
import { hasCode } from '@/lib/api-error';
import { errorText } from '@/lib/error-text';
import { vibrate } from '@/services/haptics';
import { useSubmitGuess } from './use-game';
import { useT } from './use-t';

export interface GuessInput {
  draft: string;
  /** Why the last guess was not taken. */
  problem: string | null;
  /** How often this row has been refused. */
  refusals: number;
  /** Takes a letter, `Enter` or `Backspace`. */
  press(key: string): void;
}

/** The row that the player is typing. `onGuessed` gets the game after each accepted guess. */
export function useGuessInput(game: Game, onGuessed: (game: Game) => void): GuessInput {
  const t = useT();
  const submit = useSubmitGuess();
  const attempt = game.guesses.length + 1;
  const blankRow = { attempt, draft: '', refusals: 0 };
  const [typed, setTyped] = useState(blankRow);
  const [problem, setProblem] = useState<string | null>(null);
  const row = typed.attempt === attempt ? typed : blankRow;
  const { draft, refusals } = row;

  function refuse(reason: string): void {
    setProblem(reason);
    setTyped({ ...row, refusals: refusals + 1 });
    vibrate('refusal');
  }

  function send(): void {
    if (draft.length < GAME_WORD_LENGTH) return refuse(t('game.tooShort'));
    submit.mutate(
      { word: draft, attempt },
      {
        onSuccess: onGuessed,
        onError: (error) =>
          (hasCode(error, 'unknown_word') ? refuse : setProblem)(errorText(error)),
      },
    );
  }

  function press(key: string): void {
    if (game.status !== 'playing' || submit.isPending) return;
    setProblem(null);
    if (key === 'Enter') return send();
    vibrate('key');
    const letters = key === 'Backspace' ? draft.slice(0, -1) : draft + key;
    setTyped({ ...row, draft: letters.slice(0, GAME_WORD_LENGTH) });
  }

  return { draft, problem, refusals, press };
}
