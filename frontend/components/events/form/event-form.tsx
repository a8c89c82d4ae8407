import type { NewEvent } from '@buurtbaken/schemas/events';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useFormState } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import { Screen } from '@/components/frame/screen';
import { SubmitButton } from '@/components/ui/form';
import { useKeepDraft } from '@/hooks/use-keep-draft';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import { eventForm, type EventFormValues } from '@/lib/events/form';
import { EntrySection } from './entry-section';
import { WhatSection } from './what-section';
import { WhenSection } from './when-section';
import { WhereSection } from './where-section';

const SCHEDULE_FIELDS = ['startsAt', 'endsAt', 'repeat'];
const ROOM_ABOVE_FIELD = 16;

interface EventFormProps<Saved> {
  title: string;
  submitLabel: string;
  initial: EventFormValues;
  /** A saved series keeps its days and its interval. */
  isSavedSeries?: boolean;
  /** For a form whose input is kept, which can then be left without a question. */
  onChange?(values: EventFormValues): void;
  onSave(event: NewEvent): Promise<Saved>;
  /** May leave the screen without a question. */
  onSaved(saved: Saved): void;
  /** Above the fields. */
  children?: ReactNode;
}

export function EventForm<Saved>({
  title,
  submitLabel,
  initial,
  isSavedSeries = false,
  onChange,
  onSave,
  onSaved,
  children,
}: EventFormProps<Saved>): ReactNode {
  const t = useT();
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm({ schema: eventForm, defaultValues: initial, onSubmit: save });
  const { control } = form;
  const { isDirty, errors, submitCount } = useFormState({ control });
  const allowLeave = useLeaveGuard((isDirty && !onChange) || isUploading);
  useKeepDraft(form, (values) => onChange?.(values));

  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const refusedPicker = useRef<ComponentRef<typeof View>>(null);

  // A refused text field takes the focus by itself; a picker has none to take.
  const revealSchedule = useEffectEvent(() => {
    const page = scroll.current?.getInnerViewRef();
    if (!page || Object.keys(errors).some((field) => !SCHEDULE_FIELDS.includes(field))) return;
    refusedPicker.current?.measureLayout(page, (_left, top) =>
      scroll.current?.scrollTo({ y: top - ROOM_ABOVE_FIELD, animated: false }),
    );
  });
  useEffect(() => revealSchedule(), [submitCount]);

  async function save(event: NewEvent): Promise<void> {
    const saved = await onSave(event);
    allowLeave();
    onSaved(saved);
  }

  return (
    <Screen
      title={title}
      scrollRef={scroll}
      footer={
        <SubmitButton
          summarize
          form={form}
          label={submitLabel}
          obstacle={isUploading && t('events.form.imageBusy')}
        />
      }
    >
      {children}
      <WhatSection control={control} onUploadingChange={setIsUploading} />
      <WhenSection control={control} isSavedSeries={isSavedSeries} refusedRef={refusedPicker} />
      <WhereSection control={control} />
      <EntrySection control={control} />
    </Screen>
  );
}
