import { badge } from '@buurtbaken/schemas/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { BADGE_TONES } from '@/components/ui/person-name';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useChangeProfile, useMe } from '@/hooks/use-me';
import { useT } from '@/hooks/use-t';
import { cn } from '@/lib/cn';
import { showError } from '@/store/toast';

export function BadgePicker(): ReactNode {
  const t = useT();
  const me = useMe();
  const change = useChangeProfile();
  const current = change.isPending ? change.variables.badge : me.badge;
  return (
    <View className="gap-1.5 border-t border-border pt-3">
      <Text variant="meta">{t('profile.badge')}</Text>
      <View role="radiogroup" aria-label={t('profile.badge')} className="flex-row flex-wrap">
        {[...badge.options, null].map((option) => (
          <Tap
            key={option ?? 'none'}
            role="radio"
            aria-checked={option === current}
            aria-label={t(`profile.badges.${option ?? 'none'}`)}
            onPress={() => change.mutate({ badge: option }, { onError: showError })}
            className={cn(
              'items-center justify-center rounded-[15px] border-2',
              option === current ? 'border-foreground' : 'border-transparent',
            )}
          >
            <IconTile
              icon={option ?? 'slash'}
              tone={option ? BADGE_TONES[option] : 'neutral'}
              solid={option === current}
              size={36}
            />
          </Tap>
        ))}
      </View>
    </View>
  );
}
