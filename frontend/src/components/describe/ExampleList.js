import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { usePlaceSearch } from '../../queries/places';
import { useRegions } from '../../queries/regions';
import { spacing } from '../../theme/tokens';
import IconTile from '../ui/IconTile';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const EXAMPLES = [
  { name: 'loop', icon: 'coffee-outline', townCount: 0 },
  { name: 'tour', icon: 'map-marker-path', townCount: 3 },
  { name: 'short', icon: 'camera-outline', townCount: 0 },
];

function useNearbyTownNames() {
  const { location } = useCurrentLocation();
  const regions = useRegions().data;
  const places = usePlaceSearch('town', location ?? regions?.[0]?.center).data ?? [];
  return places.filter((place) => place.kind === 'town').map((town) => town.name);
}

/** Descriptions to start from. They name towns near the user, so each can be planned as it is. */
export default function ExampleList({ onSelect }) {
  const { t } = useTranslation();
  const townNames = useNearbyTownNames();
  const [start = t('describe.examples.here'), via, destination] = townNames;
  const examples = EXAMPLES.filter(({ townCount }) => townCount <= townNames.length);
  return (
    <Section title={t('describe.examples.title')}>
      <RowGroup>
        {examples.map(({ name, icon }) => {
          const text = t(`describe.examples.${name}`, { start, via, destination });
          return (
            <Touchable
              key={name}
              label={text}
              onPress={() => onSelect(text)}
              style={styles.example}
            >
              <IconTile icon={icon} />
              <Text style={styles.text}>{text}</Text>
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
