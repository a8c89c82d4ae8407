import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Avatar, PersonName } from '@/components/ui/person-name';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsSubscriber } from '@/hooks/use-is-subscriber';
import { useLargeText } from '@/hooks/use-large-text';
import { useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { BadgePicker } from './badge-picker';
import { NameForm } from './name-form';

export function ProfileCard(): ReactNode {
  const t = useT();
  const me = useMe();
  const isSubscriber = useIsSubscriber();
  const isLargeText = useLargeText();
  const [isEditing, setIsEditing] = useState(false);
  const { name, municipality } = me.neighborhood;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Avatar person={me} size={56} />}
        <View className="flex-1">
          <PersonName person={{ ...me, badge: isSubscriber ? me.badge : null }} variant="heading" />
          <Text variant="caption" tone="body">
            {[...new Set([name, municipality])].join(', ')}
          </Text>
        </View>
        <IconButton
          icon="edit-2"
          variant="outline"
          label={t('profile.editName')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <View className="flex-row items-center gap-2 border-t border-border pt-3">
        <Icon icon="mail" size={16} tone="muted" />
        <Text variant="caption" className="flex-1">
          {me.email}
        </Text>
      </View>
      {isSubscriber && <BadgePicker />}
      {isEditing && (
        <Sheet title={t('profile.editName')} onClose={() => setIsEditing(false)}>
          <NameForm submitLabel={t('common.save')} onSaved={() => setIsEditing(false)} />
        </Sheet>
      )}
    </Card>
  );
}
