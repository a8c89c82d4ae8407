import type { ErrorCode } from '@buurtbaken/schemas/errors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, type IconSource } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/hooks/use-t';
import { ApiError } from '@/lib/api-error';
import type { ChatRow, Delivery } from '@/lib/chat-rows';
import { cn } from '@/lib/cn';
import { errorText } from '@/lib/error-text';

const BUBBLE = 'max-w-[85%] gap-0.5 rounded-2xl px-3.5 py-2';

const DELIVERY_ICONS: Record<Delivery, IconSource> = {
  sending: 'clock',
  sent: 'check',
  delivered: 'check-circle',
  failed: 'alert-circle',
};

interface OwnBubbleProps {
  row: ChatRow;
  delivery: Delivery;
  onRetry(): void;
  onDiscard(): void;
}

export function OwnBubble({ row, delivery, onRetry, onDiscard }: OwnBubbleProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const isUndelivered = delivery === 'failed' || row.isHidden;
  const ink = isUndelivered ? 'danger' : 'onPrimary';
  const state = t(row.isHidden ? 'moderation.notice.hidden.title' : `chat.delivery.${delivery}`);

  return (
    <View className="items-end">
      <View
        className={cn(
          BUBBLE,
          'rounded-br-md border',
          isUndelivered ? 'border-danger/30 bg-danger-tint' : 'border-primary bg-primary',
        )}
      >
        <Text selectable tone={isUndelivered ? 'foreground' : 'onPrimary'}>
          {row.text}
        </Text>
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="meta" tone={ink} className="shrink font-normal">
            {row.createdAt ? `${format.time(row.createdAt)} · ${state}` : state}
          </Text>
          <Icon icon={row.isHidden ? 'eye-off' : DELIVERY_ICONS[delivery]} size={13} tone={ink} />
        </View>
      </View>
      {row.refusal && (
        <Text role="alert" tone="danger" className="pt-1 text-right text-sm">
          {errorText(new ApiError(row.refusal.code as ErrorCode, row.refusal))}
        </Text>
      )}
      {delivery === 'failed' && (
        <View className="flex-row flex-wrap justify-end">
          <Button variant="ghost" size="small" label={t('common.delete')} onPress={onDiscard} />
          <Button variant="ghost" size="small" label={t('common.retry')} onPress={onRetry} />
        </View>
      )}
    </View>
  );
}

interface PartnerBubbleProps {
  row: ChatRow;
  /** A tap selects the message, which offers to flag it. */
  isSelected: boolean;
  onPress(): void;
  onFlag(): void;
}

export function PartnerBubble({ row, isSelected, onPress, onFlag }: PartnerBubbleProps): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <View className="items-start">
      <Tap
        aria-expanded={isSelected}
        accessibilityHint={t('chat.flagHint')}
        onPress={onPress}
        className={cn(BUBBLE, 'rounded-bl-md border border-border bg-card')}
      >
        <Text selectable tone="foreground">
          {row.text}
        </Text>
        {row.createdAt && (
          <Text variant="meta" className="self-end font-normal">
            {format.time(row.createdAt)}
          </Text>
        )}
      </Tap>
      {isSelected && (
        <Button
          icon="flag"
          variant="ghost"
          size="small"
          label={t('moderation.flagTitle.message')}
          onPress={onFlag}
        />
      )}
    </View>
  );
}
