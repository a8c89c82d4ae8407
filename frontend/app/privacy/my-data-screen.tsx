import { DELETION_GRACE_DAYS } from '@buurtbaken/schemas/privacy';
import type { ReactNode } from 'react';
import { Screen } from '@/components/frame/screen';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useDownloadMyData, useRequestDeletion } from '@/hooks/use-privacy';
import { useT } from '@/hooks/use-t';
import { askConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

export function MyDataScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { isSubscriber } = useMe();
  const download = useDownloadMyData();
  const deletion = useRequestDeletion(({ erasesAt }) =>
    showToast(t('privacy.deletion.requested', { date: format.date(erasesAt, 'full') })),
  );
  const grace = { days: DELETION_GRACE_DAYS };

  async function askToDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('privacy.deletion.confirmTitle'),
      message: t('privacy.deletion.grace', grace),
      confirmLabel: t('privacy.deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen title={t('privacy.title')} className="gap-6">
      <Section title={t('privacy.download.title')}>
        <Card>
          <Text>{t('privacy.download.text')}</Text>
          <Button
            variant="secondary"
            icon="download"
            label={t('privacy.download.action')}
            loading={download.isPending}
            onPress={() => download.mutate()}
          />
        </Card>
      </Section>
      <Section title={t('privacy.deletion.title')}>
        <Card>
          <Text>{t('privacy.deletion.erased', grace)}</Text>
          <Text>{t('privacy.deletion.kept')}</Text>
          {isSubscriber && <Notice tone="warning" text={t('privacy.deletion.subscription')} />}
          <Button
            variant="dangerSoft"
            icon="trash-2"
            label={t('privacy.deletion.action')}
            loading={deletion.isPending}
            onPress={askToDelete}
          />
        </Card>
      </Section>
    </Screen>
  );
}
