import { Icon } from '@/components/ui/Icon';

interface FlowIconProps {
  /** Flood is positive and ebb negative. */
  value: number;
  directionDeg: number | null;
}

/** An arrow that points where the current sets, with north up. */
export function FlowIcon({ value, directionDeg }: FlowIconProps) {
  const color = value > 0 ? 'flood' : 'ebb';
  return directionDeg === null ? (
    <Icon name="swap-horizontal" size={18} color={color} />
  ) : (
    <Icon name="navigation" size={18} color={color} rotationDeg={directionDeg} />
  );
}

export function SlackIcon() {
  return <Icon name="arrow-collapse-horizontal" size={18} color="slack" />;
}
