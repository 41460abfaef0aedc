import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { formatEventStart } from '../../utils/eventDisplay';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import Text from '../ui/Text';

/** The description, website, later dates and source of `event`. */
export default function EventAbout({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useOverlays();
  const { description, url, laterDates, source } = event;
  return (
    <>
      {Boolean(description) && (
        <Section title={t('events.detail.about')}>
          <Card>
            <Text selectable>{description}</Text>
          </Card>
        </Section>
      )}
      {url && (
        <RowGroup>
          <Row
            role="link"
            icon="web"
            title={t('events.detail.website')}
            subtitle={new URL(url).hostname}
            trailing={<Icon name="open-in-new" color="textSecondary" />}
            onPress={() => Linking.openURL(url).catch(showError)}
          />
        </RowGroup>
      )}
      {laterDates.length > 0 && (
        <Section title={t('events.detail.laterDates')}>
          <RowGroup>
            {laterDates.map((laterEvent) => (
              <Row
                key={laterEvent.id}
                icon="calendar-blank-outline"
                title={formatEventStart(laterEvent)}
                onPress={() => navigation.push('EventDetail', { eventId: laterEvent.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('events.detail.source', { source })}
      </Text>
    </>
  );
}
