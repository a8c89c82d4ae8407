import { language } from '@buurtbaken/schemas/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow, RadioRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks/use-t';
import { LANGUAGE_NAMES, useLanguage, useLanguageChoice } from '@/store/language';

export function LanguageRow(): ReactNode {
  const t = useT();
  const current = useLanguage();
  const { choice } = useLanguageChoice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="globe"
        tone="sky"
        label={t('profile.language')}
        hint={LANGUAGE_NAMES[current]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('profile.language')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('profile.language')}>
            {[null, ...language.options].map((option) => (
              <RadioRow
                key={option ?? 'device'}
                label={option ? LANGUAGE_NAMES[option] : t('profile.deviceLanguage')}
                selected={option === choice}
                onPress={() => {
                  useLanguageChoice.setState({ choice: option });
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
