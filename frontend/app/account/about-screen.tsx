import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StreetScene } from '@/components/account/street-scene';
import { Screen } from '@/components/frame/screen';
import { EmergencyStrip } from '@/components/reports/emergency';
import { Card, Section } from '@/components/ui/card';
import { MenuRow, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useRegion } from '@/hooks/use-region';
import { useT } from '@/hooks/use-t';
import { openInAppBrowser } from '@/services/browser';
import { showError } from '@/store/toast';

const BUNDLED_CREDITS = [
  { use: 'words', text: 'OpenTaal (CC BY 3.0)', url: 'https://www.opentaal.org' },
  { use: 'map', text: 'MapLibre (BSD), Protomaps (BSD, CC0)', url: 'https://maplibre.org' },
  { use: 'font', text: 'Figtree (OFL)', url: 'https://github.com/erikdkennedy/figtree' },
  { use: 'icons', text: 'Feather (MIT), Lucide (ISC)', url: 'https://lucide.dev' },
] as const;

export function AboutScreen(): ReactNode {
  const t = useT();
  const regionCredits = (useRegion()?.attribution ?? []).map((credit) => ({
    ...credit,
    use: 'places' as const,
  }));
  return (
    <Screen title={t('about.title')}>
      <Card className="gap-0 overflow-hidden p-0">
        <View className="h-40 sm:h-60 bg-primary-tint">
          <StreetScene houses={9} />
        </View>
        <View className="gap-1 p-4">
          <Text variant="heading">{t('common.appName')}</Text>
          <Text>{t('signIn.tagline')}</Text>
          <Text variant="meta">
            {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
      </Card>
      <EmergencyStrip title={t('about.emergencyTitle')} text={t('about.emergency')} />
      <Section title={t('about.credits')}>
        <RowGroup>
          {[...regionCredits, ...BUNDLED_CREDITS].map(({ use, text, url }) => (
            <MenuRow
              key={text}
              role="link"
              label={text}
              hint={t(`about.uses.${use}`)}
              trailing="external-link"
              onPress={() => openInAppBrowser(url).catch(showError)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
