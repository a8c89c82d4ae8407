import type { NewEvent } from '@buurtbaken/schemas/events';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Card, Section } from '@/components/ui/card';
import type { EventFormValues } from '@/lib/events/form';

export interface SectionProps {
  control: Control<EventFormValues, unknown, NewEvent>;
}

export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-4 p-3 min-[360px]:p-4">{children}</Card>
    </Section>
  );
}
