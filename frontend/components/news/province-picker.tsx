import { PROVINCES, type Province } from '@buurtbaken/schemas/neighborhoods';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { RadioRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useT } from '@/hooks/use-t';

interface ProvincePickerProps {
  value: Province;
  onChange(province: Province): void;
}

export function ProvincePicker({ value, onChange }: ProvincePickerProps): ReactNode {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);

  function choose(province: Province): void {
    setIsOpen(false);
    onChange(province);
  }

  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={value}
        aria-label={`${t('news.province')}: ${value}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('news.province')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('news.province')}>
            {PROVINCES.map((province) => (
              <RadioRow
                key={province}
                label={province}
                selected={province === value}
                onPress={() => choose(province)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
