import { RSVP_STATES } from '@cavalcade/core/schemas/drive';
import { useTranslation } from 'react-i18next';
import SegmentPicker from '../ui/SegmentPicker';

export default function RsvpPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = RSVP_STATES.map((rsvp) => ({ value: rsvp, label: t(`drives.rsvp.${rsvp}`) }));
  return (
    <SegmentPicker
      label={t('drives.rsvp.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
