import { useServices } from '../../context/ServicesContext';
import { useUnits } from '../../hooks/useUnits';
import { describeDecision } from '../../services/guidance/decision';
import DecisionCard from './DecisionCard';

/** The one most pressing choice in the guidance `summary`, if there is any. */
export default function DriverDecision({ summary }) {
  const { guidance } = useServices();
  const decision = describeDecision(guidance, summary, useUnits());
  return decision && <DecisionCard {...decision} />;
}
