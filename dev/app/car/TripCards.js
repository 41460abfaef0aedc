import Icon from '@cavalcade/frontend/src/components/ui/Icon';
import Text from '@cavalcade/frontend/src/components/ui/Text';
import { spacing } from '@cavalcade/frontend/src/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { formatEstimate, formatEstimateDistance } from './estimateText';
import TemplateCard from './TemplateCard';

export default function TripCards({ trip, hasEstimate }) {
  const [step, nextStep] = trip.steps;
  return (
    <>
      <TemplateCard color={step.color}>
        <View style={styles.row}>
          <Icon name={step.icon} size={40} color="highlight" />
          <Text variant="strong" color="onBrand" style={step.estimate && styles.distance}>
            {step.estimate ? formatEstimateDistance(step.estimate) : step.title}
          </Text>
        </View>
        <Text variant="strong" color="onBrand" numberOfLines={2}>
          {step.text}
        </Text>
        {nextStep && (
          <View style={styles.row}>
            <Icon name={nextStep.icon} size={18} color="highlight" />
            <Text variant="label" color="onBrandSecondary" numberOfLines={1}>
              {nextStep.text}
            </Text>
          </View>
        )}
      </TemplateCard>
      {hasEstimate && (
        <TemplateCard>
          <Text variant="strong">{trip.arrivalTime}</Text>
          <Text variant="label" color="textSecondary">
            {formatEstimate(trip.estimate)}
          </Text>
        </TemplateCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  distance: { fontSize: 27, lineHeight: 36 },
});
