import { useTranslation } from 'react-i18next';
import SwitchRow from '../ui/SwitchRow';

export default function NameVisibilityRow({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="account-eye-outline"
      title={t('drives.detail.showName')}
      subtitle={t('drives.detail.showNameHint')}
      value={value}
      onChange={onChange}
    />
  );
}
