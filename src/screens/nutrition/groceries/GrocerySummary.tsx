import { useState } from 'react';
import { Share, StyleSheet } from 'react-native';

import type { GroceryList } from '../../../api/generated';
import { Banner, Button, Card, CardHeader, ProgressBar, Row, Sheet, showToast } from '../../../components';
import { uncheckAllItems } from '../../../hooks/nutrition/useGroceryList';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useHasPendingLog } from '../../../hooks/useLogs';
import { reportError } from '../../../services/errorReporting';
import { spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/dates';
import { GroceryRangeForm } from './GroceryRangeForm';
import { formatGroceryText, isBought } from './grocerySections';

interface GrocerySummaryProps {
  list: GroceryList;
  range: NonNullable<GroceryList['range']>;
}

/** The list's days and progress, with its actions. */
export function GrocerySummary({ list, range }: GrocerySummaryProps) {
  const { units } = useAccount();
  const today = useLocalToday();
  const hasUnsentMealChange = useHasPendingLog('mealAdjustment');
  const [isRegenerating, setIsRegenerating] = useState(false);
  const items = [...list.generatedItems, ...list.manualItems];
  const checkedItems = items.filter(({ isChecked }) => isChecked);
  const boughtCount = items.filter((item) => isBought(item, units)).length;
  const isComplete = boughtCount === items.length;
  const progressText = isComplete
    ? 'You have everything'
    : `${boughtCount} of ${items.length} in your basket`;
  const updateAction = { label: 'Update', onPress: () => setIsRegenerating(true) };

  function shareList() {
    Share.share({ message: formatGroceryText(list, units) }).catch((error) => {
      reportError('shareGroceryList', error);
      showToast("We couldn't open sharing. Please try again.", { isError: true });
    });
  }

  return (
    <>
      <Card style={styles.card}>
        <CardHeader
          title={formatDateRange(range.from, range.to)}
          subtitle={progressText}
          action={{ label: 'Regenerate', icon: 'refresh', onPress: updateAction.onPress }}
        />
        <ProgressBar progress={boughtCount / items.length} label={progressText} />
        <Row justify="space-between" style={styles.actions}>
          <Button
            label="Uncheck all"
            icon="ellipse-outline"
            variant="text"
            disabled={checkedItems.length === 0}
            onPress={() => void uncheckAllItems(checkedItems, range)}
          />
          <Button
            label="Share"
            icon="share-outline"
            variant="text"
            disabled={isComplete}
            onPress={shareList}
          />
        </Row>
      </Card>
      {range.to < today ? (
        <Banner message="These days have passed." action={updateAction} />
      ) : (
        list.isOutdated && (
          <Banner message="Your meals have changed since you made this list." action={updateAction} />
        )
      )}
      {hasUnsentMealChange && <Banner message="Your meal changes will show here once they sync." />}
      <Sheet
        title="Regenerate your list"
        subtitle="Your own items stay, and so do your ticks for these days."
        isVisible={isRegenerating}
        onClose={() => setIsRegenerating(false)}
      >
        <GroceryRangeForm
          listRange={range}
          submitLabel="Update list"
          onGenerated={() => setIsRegenerating(false)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 4 }, actions: { marginTop: -spacing.xs } });
