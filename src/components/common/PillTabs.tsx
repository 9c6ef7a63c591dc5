import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { Button } from './Button';

/** How much of the previous tab stays visible beside the selected one. */
const PREVIOUS_TAB_WIDTH = 72;

interface PillTabsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
}

/** Tabs that scroll sideways, across the screen's margins. */
export function PillTabs<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: PillTabsProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());
  const isMotionReduced = useReducedMotion();

  function selectTab(value: Value): void {
    const x = Math.max(0, (tabOffsets.current.get(value) ?? 0) - PREVIOUS_TAB_WIDTH);
    scrollView.current?.scrollTo({ x, animated: !isMotionReduced });
    onSelect(value);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="tablist"
      aria-label={label}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {values.map(value => (
        <Button
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          label={getLabel(value)}
          variant={value === selectedValue ? 'primary' : 'secondary'}
          isCompact
          onLayout={event => tabOffsets.current.set(value, event.nativeEvent.layout.x)}
          onPress={() => selectTab(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
