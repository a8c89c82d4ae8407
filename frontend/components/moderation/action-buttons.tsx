import { SUSPENSION_DAYS } from '@buurtbaken/schemas/limits';
import type { ModerationAction, UndoAction } from '@buurtbaken/schemas/moderation';
import type { Person } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useT } from '@/hooks/use-t';
import { askConfirmation } from '@/store/confirmation';

type AnyAction = ModerationAction | UndoAction;

const LOOKS: Record<AnyAction, Pick<ButtonProps, 'icon' | 'variant'>> = {
  dismiss: { icon: 'check', variant: 'outline' },
  hide: { icon: 'eye-off', variant: 'secondary' },
  suspend: { icon: 'user-x', variant: 'dangerSoft' },
  restore: { icon: 'eye', variant: 'outline' },
  lift: { icon: 'user-check', variant: 'outline' },
};

interface ActionButtonsProps<Action> {
  actions: readonly Action[];
  author: Person | null;
  /** The one that is being sent. */
  pending: Action | false;
  onConfirmed(action: Action): void;
}

/** A moderator's choices. Each asks first. */
export function ActionButtons<Action extends AnyAction>({
  actions,
  author,
  pending,
  onConfirmed,
}: ActionButtonsProps<Action>): ReactNode {
  const t = useT();
  const values = { name: author?.displayName ?? '', days: SUSPENSION_DAYS };
  const labelOf = (action: AnyAction): string => t(`moderation.actions.${action}`, values);

  const ask = (action: AnyAction): Promise<boolean> =>
    askConfirmation({
      title: t(`moderation.confirm.${action}.title`, values),
      message: t(`moderation.confirm.${action}.text`),
      confirmLabel: labelOf(action),
      destructive: action === 'hide' || action === 'suspend',
    });

  async function confirm(action: Action): Promise<void> {
    if (await ask(action)) onConfirmed(action);
  }

  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border pt-3">
      {actions.map((action) => (
        <Button
          key={action}
          {...LOOKS[action]}
          size="small"
          className="max-w-full grow"
          label={labelOf(action)}
          loading={pending === action}
          onPress={() => void confirm(action)}
        />
      ))}
    </View>
  );
}
