import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { useTheme } from '@/hooks/useTheme';

const CHART_HEIGHT = 120;
// The library sizes the areas above and below the axis in whole sections.
const SECTION_COUNT = 20;
const SECTION_HEIGHT = CHART_HEIGHT / SECTION_COUNT;
const MAX_BAR_WIDTH = 26;
const BAR_GAP = 4;
const BAR_RADIUS = 5;

interface Bar {
  value: number;
  color: string;
}

function layOutBars(bars: Bar[], columnWidth: number): { items: barDataItem[]; margin: number } {
  const barWidth = Math.min(MAX_BAR_WIDTH, (columnWidth * 0.66) / bars.length);
  const margin = (columnWidth - bars.length * barWidth - (bars.length - 1) * BAR_GAP) / 2;
  const items = bars.map(({ value, color }, index) => ({
    value,
    frontColor: color,
    barWidth,
    spacing: index === bars.length - 1 ? margin * 2 : BAR_GAP,
  }));
  return { items, margin };
}

/**
 * Draws columns of equal width, each with one or more bars around a zero axis.
 * It is decorative: the caller shows the values and labels in a row of equal cells.
 */
export function ColumnChart({ columns }: { columns: Bar[][] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const values = columns.flat().map(({ value }) => value);
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const stepValue = Math.ceil((maxValue - minValue) / SECTION_COUNT) || 1;
  const lowerSectionCount = Math.ceil(-minValue / stepValue);
  const upperSectionCount = SECTION_COUNT + 1 - lowerSectionCount;
  const layouts = columns.map((bars) => layOutBars(bars, width / columns.length));

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT + 2 * SECTION_HEIGHT, pointerEvents: 'none' }}
    >
      {width > 0 && (
        <BarChart
          data={layouts.flatMap(({ items }) => items)}
          width={width}
          initialSpacing={layouts[0]?.margin}
          endSpacing={0}
          stepValue={stepValue}
          stepHeight={SECTION_HEIGHT}
          noOfSections={upperSectionCount}
          maxValue={upperSectionCount * stepValue}
          noOfSectionsBelowXAxis={lowerSectionCount}
          mostNegativeValue={-lowerSectionCount * stepValue}
          barBorderTopLeftRadius={BAR_RADIUS}
          barBorderTopRightRadius={BAR_RADIUS}
          xAxisColor={colors.outline}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      )}
    </View>
  );
}
