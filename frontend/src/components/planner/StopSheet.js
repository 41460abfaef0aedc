import { changePlace } from '@cavalcade/core/route/changePlace';
import { USUAL_DWELL_S } from '@cavalcade/core/route/dwell';
import { updateStop } from '@cavalcade/core/route/editing';
import { STOP_PURPOSES, stopDetailsSchema } from '@cavalcade/core/schemas/route';
import { formatDuration } from '@cavalcade/core/text/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PURPOSE_ICONS } from '../../utils/stopDisplay';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import FormTextField from '../ui/FormTextField';
import ModalSheet from '../ui/ModalSheet';
import Section from '../ui/Section';
import WrapRow from '../ui/WrapRow';
import PlaceSheet from './PlaceSheet';
import StopOrderActions from './StopOrderActions';

const DWELL_CHOICES_S = [10, 15, 30, 45, 60, 90, 120].map((minutes) => minutes * 60);

/** Edits a stop. Every way of closing the sheet keeps what was entered. */
export default function StopSheet({ stop, onClose }) {
  const { t } = useTranslation();
  const { planner } = useServices();
  const { control, handleSubmit, setValue, watch, formState } = useSchemaForm(
    stopDetailsSchema,
    stop,
  );
  const [isSearching, setIsSearching] = useState(false);
  const { isDirty } = formState;
  const [purpose, dwellS] = watch(['purpose', 'dwellS']);
  const changeField = (name, value) => setValue(name, value, { shouldDirty: true });

  function choosePurpose(choice) {
    changeField('purpose', choice === purpose ? null : choice);
    if (choice !== purpose && dwellS === 0) changeField('dwellS', USUAL_DWELL_S[choice]);
  }

  /** Applies the form and then `finalEdit`, if there is one. */
  function closeSheet(finalEdit) {
    return handleSubmit((details) => {
      const isAutoNamed = stop.isAutoNamed && details.name === stop.name;
      if (isDirty) {
        planner.editPlan((plan) => updateStop(plan, stop.id, { ...details, isAutoNamed }));
      }
      if (finalEdit) planner.editPlan(finalEdit);
      onClose();
    })();
  }

  if (isSearching) {
    const endSearch = () => setIsSearching(false);
    return (
      <PlaceSheet
        title={t('planner.stop.changePlace')}
        near={stop}
        suggestion={{
          icon: 'map-marker-outline',
          title: t('planner.stop.keepPlace'),
          subtitle: stop.name,
          onPress: endSearch,
        }}
        onChoose={(place) => closeSheet((plan) => changePlace(plan, stop.id, place))}
        onClose={endSearch}
      />
    );
  }
  return (
    <ModalSheet
      title={t('planner.stop.title')}
      onClose={() => closeSheet()}
      footer={<Button label={t('done')} onPress={() => closeSheet()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('planner.stop.name')}
        autoCapitalize="words"
      />
      <Button
        isCompact
        variant="secondary"
        icon="magnify"
        label={t('planner.stop.changePlace')}
        onPress={() => setIsSearching(true)}
      />
      <StopOrderActions stop={stop} onEdit={closeSheet} />
      <Section title={t('planner.stop.purpose')}>
        <WrapRow>
          {STOP_PURPOSES.map((choice) => (
            <Chip
              key={choice}
              icon={PURPOSE_ICONS[choice]}
              label={t(`planner.purposes.${choice}`)}
              isSelected={choice === purpose}
              onPress={() => choosePurpose(choice)}
            />
          ))}
        </WrapRow>
      </Section>
      <Section title={t('planner.stop.dwell')}>
        <WrapRow>
          {DWELL_CHOICES_S.map((choiceS) => (
            <Chip
              key={choiceS}
              label={formatDuration(choiceS)}
              isSelected={choiceS === dwellS}
              onPress={() => changeField('dwellS', choiceS === dwellS ? 0 : choiceS)}
            />
          ))}
        </WrapRow>
      </Section>
      <FormTextField control={control} name="notes" label={t('planner.stop.notes')} multiline />
    </ModalSheet>
  );
}
