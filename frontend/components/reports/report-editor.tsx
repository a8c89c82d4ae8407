import type { Point } from '@buurtbaken/schemas/geo';
import { DESCRIPTION_LENGTH, PHOTOS_PER_REPORT, TITLE_LENGTH } from '@buurtbaken/schemas/limits';
import type { Photo } from '@buurtbaken/schemas/photos';
import {
  isApproximateByDefault,
  isEmergencyCategory,
  type ReportCategory,
} from '@buurtbaken/schemas/report-categories';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useFormState, useWatch, type FieldPathValue } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Screen } from '@/components/frame/screen';
import { PhotoPicker } from '@/components/photos/photo-picker';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { useT } from '@/hooks/use-t';
import type { ReportFormValues } from '@/lib/report-form';
import { CategoryCard } from './category-card';
import { CategoryGrid } from './category-grid';
import { EmergencyStrip } from './emergency';
import { WhenField } from './when-field';
import { WhereField } from './where-field';

interface ReportEditorProps {
  title: string;
  submitLabel: string;
  form: SchemaForm<ReportFormValues>;
  /** A photo is on its way or has failed, so the form does not hold it yet. */
  isUploading: boolean;
  onUploadingChange(isUploading: boolean): void;
  /** Above the fields. */
  notice?: ReactNode;
  /** Ahead of the title, so that it is seen before anything is typed. */
  offer?: ReactNode;
  /** The pin is where the app put it, for want of a position. */
  isSpotGuessed?: boolean;
  /** Where the report stands now, if it has been posted. */
  postedSpot?: Point;
}

/** The screen on which a report is written, whether new or already posted. */
export function ReportEditor({
  title,
  submitLabel,
  form,
  isUploading,
  onUploadingChange,
  notice,
  offer,
  isSpotGuessed,
  postedSpot,
}: ReportEditorProps): ReactNode {
  const t = useT();
  const { control } = form;
  const values = useWatch({ control, compute: (all: ReportFormValues) => all });
  const { errors, submitCount } = useFormState({ control });
  const [isChoosing, setIsChoosing] = useState(false);
  const { category } = values;

  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  // A refused text field takes the focus by itself; the moment, which comes last, has none to take.
  const revealMoment = useEffectEvent(() => {
    if (Object.keys(errors).join() === 'happenedAt')
      scroll.current?.scrollToEnd({ animated: false });
  });
  useEffect(() => revealMoment(), [submitCount]);

  function set<Name extends keyof ReportFormValues>(
    name: Name,
    value: FieldPathValue<ReportFormValues, Name>,
  ): void {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }

  function move({ lat, lng }: Point): void {
    set('lat', lat);
    set('lng', lng);
  }

  function setPhotos(photos: Photo[]): void {
    set('photos', photos);
    set(
      'photoIds',
      photos.map(({ id }) => id),
    );
  }

  function changeCategory(chosen: ReportCategory): void {
    setIsChoosing(false);
    if (chosen === category) return;
    set('category', chosen);
    set('kind', null);
    if (!isEmergencyCategory(chosen)) set('emergencyCalled', false);
    if (isApproximateByDefault(chosen)) set('approximate', true);
  }

  return (
    <Screen
      title={title}
      scrollRef={scroll}
      footer={
        <SubmitButton
          summarize
          form={form}
          label={submitLabel}
          obstacle={isUploading && t('reportForm.photosBusy')}
        />
      }
    >
      {notice}
      <CategoryCard
        category={category}
        kind={values.kind ?? null}
        onChangeKind={(kind) => set('kind', kind)}
        onChangeCategory={() => setIsChoosing(true)}
      />
      {category === 'fire' && <EmergencyStrip title={t('reportForm.fireTitle')} />}
      {offer}
      {category === 'suspicious' && <Notice text={t('reportForm.behaviorFirst')} />}
      <Field
        control={control}
        name="title"
        label={t('reportForm.title')}
        placeholder={t('reportForm.example', { example: t(`categories.${category}.example`) })}
        limit={TITLE_LENGTH.max}
        returnKeyType="done"
      />
      <WhereField
        category={category}
        point={{ lat: values.lat, lng: values.lng }}
        approximate={values.approximate ?? false}
        isGuessed={isSpotGuessed}
        postedSpot={postedSpot}
        error={errors.lat?.message}
        onMove={move}
        onApproximate={(approximate) => set('approximate', approximate)}
      />
      {isEmergencyCategory(category) && (
        <SwitchRow
          label={t('reportForm.called')}
          hint={t('reportForm.calledHint')}
          value={values.emergencyCalled ?? false}
          onChange={(called) => set('emergencyCalled', called)}
          className="py-1"
        />
      )}
      <Field
        control={control}
        name="description"
        label={t('reportForm.description')}
        limit={DESCRIPTION_LENGTH.max}
        optional
        multiline
      />
      <PhotoPicker
        optional
        label={t('reportForm.photos')}
        max={PHOTOS_PER_REPORT}
        value={values.photos}
        error={errors.photoIds?.message}
        onChange={setPhotos}
        onPendingChange={onUploadingChange}
      />
      <WhenField
        value={values.happenedAt ?? null}
        error={errors.happenedAt?.message}
        onChange={(happenedAt) => set('happenedAt', happenedAt)}
      />
      {isChoosing && (
        <Sheet title={t('reportForm.what')} onClose={() => setIsChoosing(false)}>
          <CategoryGrid onChoose={changeCategory} />
        </Sheet>
      )}
    </Screen>
  );
}
