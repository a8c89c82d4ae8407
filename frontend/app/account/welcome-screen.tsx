import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmailForm } from '@/components/account/email-form';
import { StreetScene } from '@/components/account/street-scene';
import { StatusNotices } from '@/components/frame/status-notices';
import { AboveKeyboard } from '@/components/ui/above-keyboard';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useT } from '@/hooks/use-t';
import { LANGUAGE_NAMES, useLanguage, useLanguageChoice } from '@/store/language';
import { useSession } from '@/store/session';
import { CodeScreen } from './code-screen';

export function WelcomeScreen(): ReactNode {
  const t = useT();
  const insets = useSafeAreaInsets();
  const otherLanguage = useLanguage() === 'nl' ? 'en' : 'nl';
  const hasExpired = useSession((session) => session.hasExpired);
  const [{ email, isSent }, setRequest] = useState({ email: '', isSent: false });

  if (isSent)
    return <CodeScreen email={email} onBack={() => setRequest({ email, isSent: false })} />;

  return (
    <AboveKeyboard>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow sm:justify-center sm:py-8"
      >
        <View className="w-full grow self-center overflow-hidden bg-card sm:max-w-md sm:grow-0 sm:rounded-3xl sm:border sm:border-border">
          <View
            className="max-h-[440px] min-h-[170px] grow items-end bg-primary-tint px-3 sm:h-[280px]"
            style={{ paddingTop: insets.top + 4 }}
          >
            <StreetScene houses={5} />
            <Chip
              role="button"
              icon="globe"
              label={LANGUAGE_NAMES[otherLanguage]}
              accessibilityLanguage={otherLanguage}
              onPress={() => useLanguageChoice.setState({ choice: otherLanguage })}
            />
          </View>
          <StatusNotices />
          <View className="gap-6 px-6 pt-6" style={{ paddingBottom: insets.bottom + 24 }}>
            <View className="gap-2">
              <Text variant="title">{t('common.appName')}</Text>
              <Text className="text-lg">{t('signIn.tagline')}</Text>
            </View>
            {hasExpired && <Notice text={t('errors.unauthorized')} />}
            <EmailForm
              initialEmail={email}
              onSent={(address) => setRequest({ email: address, isSent: true })}
            />
          </View>
        </View>
      </ScrollView>
    </AboveKeyboard>
  );
}
