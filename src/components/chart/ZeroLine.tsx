import { Line } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeProvider';

import type { ChartScales } from './chartScales';

/** SVG content: a tide's datum, or a current's slack. */
export function ZeroLine({ scales: { y, width } }: { scales: ChartScales }) {
  const { colors } = useTheme();
  return (
    <Line
      testID="chart-zero-line"
      x2={width}
      y1={y(0)}
      y2={y(0)}
      stroke={colors.textSecondary}
      strokeDasharray={[2, 4]}
    />
  );
}
