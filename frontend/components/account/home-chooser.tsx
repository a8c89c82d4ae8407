import type { Neighborhood } from '@buurtbaken/schemas/neighborhoods';
import type { HomeChoice } from '@buurtbaken/schemas/users';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/frame/screen';
import { useT } from '@/hooks/use-t';
import { HomeConfirmation } from './home-confirmation';
import { HomeOptions } from './home-options';
import { PlaceSearch } from './place-search';
import { PostcodeForm } from './postcode-form';
import { StepIntro } from './step-intro';

type Step =
  | { name: 'options' | 'postcode' }
  | { name: 'search' | 'whichPlace'; candidates: Neighborhood[]; postcode?: string }
  | { name: 'confirm'; place: Neighborhood; home: HomeChoice };

const ICONS = {
  options: 'home',
  postcode: 'hash',
  search: 'search',
  whichPlace: 'map',
  confirm: 'map-pin',
} as const;

interface HomeChooserProps {
  title: string;
  /** Leaves the first step; by default, for the screen before. */
  onBack?(): void;
  onChoose(home: HomeChoice): Promise<void>;
}

/** A home from the device's location, a postcode or a search, confirmed before it is saved. */
export function HomeChooser({ title, onBack, onChoose }: HomeChooserProps): ReactNode {
  const t = useT();
  const [trail, setTrail] = useState<Step[]>([]);
  const step = trail.at(-1) ?? { name: 'options' };
  const go = (next: Step): void => setTrail((steps) => [...steps, next]);
  const confirm = (place: Neighborhood, home: HomeChoice): void =>
    go({ name: 'confirm', place, home });
  const search = (): void => go({ name: 'search', candidates: [] });

  function content(): ReactNode {
    switch (step.name) {
      case 'options':
        return (
          <HomeOptions
            onFound={confirm}
            onPostcode={() => go({ name: 'postcode' })}
            onSearch={search}
          />
        );
      case 'postcode':
        return (
          <PostcodeForm
            onFound={(postcode, { candidates, ...place }) =>
              candidates.length > 0
                ? go({ name: 'whichPlace', candidates, postcode })
                : confirm(place, { postcode })
            }
          />
        );
      case 'search':
      case 'whichPlace':
        return (
          <PlaceSearch
            suggestions={step.candidates}
            onChoose={(place) =>
              confirm(place, { neighborhoodId: place.id, postcode: step.postcode })
            }
          />
        );
      case 'confirm':
        return (
          <HomeConfirmation
            place={step.place}
            onConfirm={() => onChoose(step.home)}
            onEdit={search}
          />
        );
    }
  }

  return (
    <Screen
      key={trail.length}
      title={title}
      onBack={trail.length > 0 ? () => setTrail(trail.slice(0, -1)) : onBack}
      className="max-w-md"
    >
      <StepIntro
        icon={ICONS[step.name]}
        title={t(`home.steps.${step.name}.title`)}
        text={t(`home.steps.${step.name}.text`)}
      />
      {content()}
    </Screen>
  );
}
