import { problem } from '@buurtbaken/schemas/errors';
import { FLAG_REASON_LENGTH, type Target } from '@buurtbaken/schemas/moderation';
import { paragraph } from '@buurtbaken/schemas/text';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { Field } from '@/components/ui/field';
import { FieldFrame } from '@/components/ui/field-frame';
import { SubmitButton } from '@/components/ui/form';
import { RadioRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { askToDiscard } from '@/hooks/use-leave-guard';
import { useRaiseFlag } from '@/hooks/use-moderation';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import { newId } from '@/lib/uuid';
import { showToast } from '@/store/toast';

const GROUNDS = ['offensive', 'misleading', 'privacy', 'spam', 'other'] as const;
/** The reason is the ground's label followed by the note, so the note leaves room for it. */
const NOTE_LENGTH = { min: 0, max: FLAG_REASON_LENGTH.max - 50 };

const flagForm = z.object({
  ground: z
    .string()
    .refine((value) => value !== '', problem('choose_one'))
    .pipe(z.enum(GROUNDS)),
  note: paragraph(NOTE_LENGTH),
});

interface FlagSheetProps extends Target {
  /** What is being flagged, where the screen does not make that clear. */
  quote?: string;
  onClose(): void;
}

export function FlagSheet({ quote, onClose, ...target }: FlagSheetProps): ReactNode {
  const t = useT();
  const [id] = useState(newId);
  const raiseFlag = useRaiseFlag();
  const form = useSchemaForm({
    schema: flagForm,
    defaultValues: { ground: '', note: '' },
    async onSubmit({ ground, note }) {
      const reason = [t(`moderation.grounds.${ground}`), note].filter(Boolean).join(': ');
      await raiseFlag.mutateAsync({ id, ...target, reason });
      onClose();
      showToast(t('moderation.flagged'));
    },
  });

  async function close(): Promise<void> {
    if (form.getValues('note').trim() === '' || (await askToDiscard())) onClose();
  }

  return (
    <Sheet title={t(`moderation.flagTitle.${target.targetType}`)} onClose={() => void close()}>
      {quote ? (
        <View className="rounded-xl bg-subtle px-3.5 py-2.5">
          <Text tone="foreground" numberOfLines={4}>
            {quote}
          </Text>
        </View>
      ) : null}
      <Controller
        control={form.control}
        name="ground"
        render={({ field, fieldState }) => (
          <FieldFrame label={t('moderation.why')} error={fieldState.error?.message}>
            <View role="radiogroup" aria-label={t('moderation.why')}>
              {GROUNDS.map((ground) => (
                <RadioRow
                  key={ground}
                  label={t(`moderation.grounds.${ground}`)}
                  selected={field.value === ground}
                  onPress={() => field.onChange(ground)}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      />
      <Field
        control={form.control}
        name="note"
        label={t('moderation.note')}
        hint={t('moderation.noteHint')}
        limit={NOTE_LENGTH.max}
        optional
      />
      <SubmitButton form={form} label={t('moderation.sendFlag')} />
    </Sheet>
  );
}
