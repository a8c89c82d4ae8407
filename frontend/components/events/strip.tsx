import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Section } from '@/components/ui/card';
import { useWideLayout } from '@/hooks/use-wide-layout';

/** A titled row of cards that scrolls sideways, with a scroll bar where there may be a mouse. */
export function Strip({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={useWideLayout()}
        className="-mx-3"
        contentContainerClassName="gap-2.5 px-3"
      >
        {children}
      </ScrollView>
    </Section>
  );
}
