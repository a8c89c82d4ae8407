import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { HomeChoice } from '@buurtbaken/schemas/users';
import { useState, type ReactNode } from 'react';
import { useT } from '@/hooks/use-t';
import { HomeConfirmation } from './home-confirmation';
import { HomeOptions } from './home-options';
import { PlaceSearch } from './place-search';
import { PostcodeForm } from './postcode-form';
import { StepScreen, type StepFrame } from './step-screen';

type Step =
  | { name: 'options' | 'postcode' }
  | { name: 'search' | 'whichPlace'; candidates: Neighborhood[]; postcode?: string }
  | { name: 'confirm'; place: Neighborhood; home: HomeChoice };

const ICONS = { options: 'home', postcode: 'hash', search: 'search', whichPlace: 'map' } as const;

interface HomeChooserProps extends StepFrame {
  onChoose(home: HomeChoice): Promise<void>;
}

/** A home from the device's location, a postcode or a search, confirmed before it is saved. */
export function HomeChooser({ onChoose, ...first }: HomeChooserProps): ReactNode {
  const t = useT();
  const [trail, setTrail] = useState<Step[]>([]);
  const [lastPostcode, setLastPostcode] = useState('');
  const step = trail.at(-1) ?? { name: 'options' };
  const frame = trail.length > 0 ? { ...first, onBack: () => setTrail(trail.slice(0, -1)) } : first;

  /** A location or postcode that is found after the resident has moved on leads nowhere. */
  const go = (next: Step): void => setTrail((now) => (now === trail ? [...trail, next] : now));
  const confirm = (place: Neighborhood, home: HomeChoice): void =>
    go({ name: 'confirm', place, home });
  const search = (): void => go({ name: 'search', candidates: [] });

  if (step.name === 'confirm') {
    return (
      <HomeConfirmation
        {...frame}
        place={step.place}
        onConfirm={() => onChoose(step.home)}
        onEdit={search}
      />
    );
  }

  return (
    <StepScreen
      key={trail.length}
      {...frame}
      icon={ICONS[step.name]}
      question={t(`home.steps.${step.name}.title`)}
      explanation={t(`home.steps.${step.name}.text`)}
    >
      {step.name === 'options' && (
        <HomeOptions
          onFound={confirm}
          onPostcode={() => go({ name: 'postcode' })}
          onSearch={search}
        />
      )}
      {step.name === 'postcode' && (
        <PostcodeForm
          initial={lastPostcode}
          onFound={(postcode, { candidates, ...place }) => {
            setLastPostcode(postcode);
            if (candidates.length > 0) go({ name: 'whichPlace', candidates, postcode });
            else confirm(place, { postcode });
          }}
        />
      )}
      {'candidates' in step && (
        <PlaceSearch
          suggestions={step.candidates}
          onChoose={(place) =>
            confirm(place, { neighborhoodId: place.id, postcode: step.postcode })
          }
        />
      )}
    </StepScreen>
  );
}
