import { FEEDBACK_LENGTH, newFeedback } from '@buurtbaken/schemas/feedback';
import type { Photo } from '@buurtbaken/schemas/photos';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen } from '@/components/frame/screen';
import { PhotoPicker } from '@/components/photos/photo-picker';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSendFeedback } from '@/hooks/use-feedback';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import type { ScreenProps } from '@/lib/routes';
import { newId } from '@/lib/uuid';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactNode {
  const t = useT();
  const send = useSendFeedback();
  const [id] = useState(newId);
  const [screenshots, setScreenshots] = useState<Photo[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm({
    schema: newFeedback,
    defaultValues: { id, text: '' },
    onSubmit: (input) => send.mutateAsync({ ...input, screenshotId: screenshots[0]?.id }),
  });
  const text = useWatch({ control: form.control, name: 'text' });
  useLeaveGuard(!send.isSuccess && (text.trim() !== '' || screenshots.length > 0));
  useAnnouncement(send.isSuccess ? t('feedback.thanks') : null);

  if (send.isSuccess) {
    return (
      <Screen title={t('feedback.title')}>
        <Card role="status" className="p-0">
          <EmptyState
            icon="check-circle"
            tone="success"
            text={t('feedback.thanks')}
            hint={t('feedback.received')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('feedback.title')}
      footer={
        <SubmitButton
          form={form}
          icon="send"
          label={t('feedback.send')}
          obstacle={isUploading && t('feedback.screenshotBusy')}
        />
      }
    >
      <Text>{t('feedback.intro')}</Text>
      <Card className="gap-5">
        <Field
          multiline
          control={form.control}
          name="text"
          label={t('feedback.text')}
          limit={FEEDBACK_LENGTH.max}
        />
        <PhotoPicker
          optional
          label={t('feedback.screenshot')}
          hint={t('feedback.screenshotHint')}
          max={1}
          camera={false}
          value={screenshots}
          onChange={setScreenshots}
          onPendingChange={setIsUploading}
        />
      </Card>
    </Screen>
  );
}
