import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';

/** A row of the Me tab that opens the screen `screenName`. */
export default function MenuRow({ screenName, icon, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      leading={<IconTile icon={icon} />}
      title={t(`account.menu.${screenName}.title`)}
      subtitle={subtitle || t(`account.menu.${screenName}.subtitle`)}
      onPress={() => navigation.navigate(screenName)}
    />
  );
}
