import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Icon from '../components/ui/Icon';
import Row from '../components/ui/Row';
import RowGroup from '../components/ui/RowGroup';
import Section from '../components/ui/Section';

function CreditRow({ source, url }) {
  const { t } = useTranslation();
  return (
    <Row
      role="link"
      title={t(`account.credits.${source}.title`)}
      subtitle={t(`account.credits.${source}.subtitle`)}
      trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
      onPress={() => Linking.openURL(url)}
    />
  );
}

export default function CreditsScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen
      header={
        <AppHeader
          title={t('account.menu.Credits.title')}
          subtitle={t('account.credits.version', { version })}
        />
      }
    >
      <Section title={t('account.credits.data')} footnote={t('account.credits.dataNote')}>
        <RowGroup>
          <CreditRow source="openStreetMap" url="https://www.openstreetmap.org/copyright" />
          <CreditRow source="openMeteo" url="https://open-meteo.com/" />
          <CreditRow source="openCellId" url="https://opencellid.org/" />
          <CreditRow source="fcc" url="https://broadbandmap.fcc.gov/" />
          <CreditRow source="fhwa" url="https://highways.dot.gov/" />
          <CreditRow
            source="timeZones"
            url="https://github.com/evansiroky/timezone-boundary-builder"
          />
        </RowGroup>
      </Section>
      <Section title={t('account.credits.design')}>
        <RowGroup>
          <CreditRow source="fonts" url="https://openfontlicense.org/" />
          <CreditRow source="icons" url="https://pictogrammers.com/library/mdi/" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
