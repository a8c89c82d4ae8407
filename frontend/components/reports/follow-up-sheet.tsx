import { newReportUpdate, reportResolution, UPDATE_LENGTH } from '@buurtbaken/schemas/reports';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { askToDiscard, useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import { newId } from '@/lib/uuid';
import { postUpdate, resolveReport } from '@/services/report-actions';
import { showToast } from '@/store/toast';

export type FollowUp = 'update' | 'resolution';

const FORMS = {
  update: z.object({ text: newReportUpdate.shape.text }),
  resolution: z.object({ text: reportResolution.shape.note.unwrap() }),
};

interface FollowUpSheetProps {
  type: FollowUp;
  reportId: string;
  onClose(): void;
}

/** Takes the author's update, or the note with which the report is resolved. */
export function FollowUpSheet({ type, reportId, onClose }: FollowUpSheetProps): ReactNode {
  const t = useT();
  const [updateId] = useState(newId);
  const form = useSchemaForm({
    schema: FORMS[type],
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      if (type === 'update') await postUpdate(reportId, { id: updateId, text });
      else await resolveReport(reportId, { note: text });
      onClose();
      showToast(t(`report.${type}.done`));
    },
  });
  const hasText = useWatch({ control: form.control, name: 'text' }).trim() !== '';
  useLeaveGuard(hasText);

  async function close(): Promise<void> {
    if (!hasText || (await askToDiscard())) onClose();
  }

  return (
    <Sheet title={t(`report.${type}.title`)} onClose={close}>
      <Field
        multiline
        control={form.control}
        name="text"
        label={t(`report.${type}.label`)}
        hint={t(`report.${type}.hint`)}
        optional={type === 'resolution'}
        limit={UPDATE_LENGTH.max}
      />
      <SubmitButton form={form} label={t(`report.${type}.send`)} />
    </Sheet>
  );
}
