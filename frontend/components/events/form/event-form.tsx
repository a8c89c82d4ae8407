import type { NewEvent } from '@buurtbaken/schemas/events';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Screen } from '@/components/frame/screen';
import { SubmitButton } from '@/components/ui/form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { eventForm, type EventFormValues } from '@/lib/events/form';
import { EntrySection } from './entry-section';
import { WhatSection } from './what-section';
import { WhenSection } from './when-section';
import { WhereSection } from './where-section';

interface EventFormProps<Saved> {
  title: string;
  submitLabel: string;
  initial: EventFormValues;
  /** A saved series keeps its days and its interval. */
  isSavedSeries?: boolean;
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
  onSave,
  onSaved,
  children,
}: EventFormProps<Saved>): ReactNode {
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm({ schema: eventForm, defaultValues: initial, onSubmit: save });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const allowLeave = useLeaveGuard(isDirty || isUploading);

  async function save(event: NewEvent): Promise<void> {
    const saved = await onSave(event);
    allowLeave();
    onSaved(saved);
  }

  return (
    <Screen
      title={title}
      footer={<SubmitButton summarize form={form} label={submitLabel} loading={isUploading} />}
    >
      {children}
      <WhatSection control={control} onUploadingChange={setIsUploading} />
      <WhenSection control={control} isSavedSeries={isSavedSeries} />
      <WhereSection control={control} />
      <EntrySection control={control} />
    </Screen>
  );
}
