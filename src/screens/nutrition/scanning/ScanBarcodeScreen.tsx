import { StackActions, useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isOfflineError } from '../../../api/apiProblem';
import { AppText, Button, Card, ErrorBanner, Row, Screen } from '../../../components';
import { useOwnFoods } from '../../../hooks/nutrition/useOwnFoods';
import { useProduct } from '../../../hooks/nutrition/useProducts';
import { normalizeBarcode } from '../../../utils/barcodes';
import { ChoiceSheet } from '../addFood/ChoiceSheet';
import { createOwnFoodChoice, createResultChoice, type FoodChoice } from '../addFood/foodChoices';
import { selectFood } from '../addFood/foodSelection';
import { BarcodeField } from './BarcodeField';
import { ScannerPanel } from './ScannerPanel';

/** After a dismissal the package is still in view, so scans are ignored for this long. */
const RESCAN_DELAY_MS = 1500;

/** Finds the food that has `barcode`: the member's own, which works offline, or else an imported product. */
function useBarcodeLookup(barcode: string | null) {
  const { ownFoods, query: ownFoodsQuery } = useOwnFoods();
  const ownFood = ownFoods.find((food) => barcode && normalizeBarcode(food.barcode ?? '') === barcode);
  const { data, error, isFetching, refetch } = useProduct(
    ownFood || ownFoodsQuery.isLoading ? null : barcode,
  );
  const productChoice = data?.product ? createResultChoice(data.product) : null;
  const choice = ownFood ? createOwnFoodChoice(ownFood) : productChoice;
  return {
    choice,
    isUnknown: data?.product === null && !isFetching,
    error: choice || isFetching ? null : error,
    retry: refetch,
  };
}

/** Adds a scanned food to the selection of the Add food screen. An unknown code opens the label form. */
export function ScanBarcodeScreen() {
  const navigation = useNavigation();
  const [barcode, setBarcode] = useState<string | null>(null);
  const dismissedAtRef = useRef(0);
  const { choice, isUnknown, error, retry } = useBarcodeLookup(barcode);
  const isLookingUp = barcode !== null && !choice && !error;

  const openLabelForm = () => navigation.dispatch(StackActions.replace('OwnFood', { barcode }));
  const handleUnknownCode = useEffectEvent(openLabelForm);
  useEffect(() => {
    if (isUnknown) handleUnknownCode();
  }, [isUnknown]);

  function handleScan(text: string) {
    const scannedBarcode = normalizeBarcode(text);
    const isBusy = isLookingUp || choice !== null || Date.now() - dismissedAtRef.current < RESCAN_DELAY_MS;
    if (isBusy || !scannedBarcode || scannedBarcode === barcode) return;
    void impactAsync(ImpactFeedbackStyle.Medium);
    setBarcode(scannedBarcode);
  }

  function addChoice(measuredChoice: FoodChoice) {
    selectFood(measuredChoice);
    navigation.goBack();
  }

  function dismissChoice() {
    dismissedAtRef.current = Date.now();
    setBarcode(null);
  }

  return (
    <Screen>
      {error && (
        <Card>
          {isOfflineError(error) ? (
            <AppText aria-live="polite">
              This code isn&apos;t one of your foods yet, and we can&apos;t look it up offline.
            </AppText>
          ) : (
            <ErrorBanner error={error} />
          )}
          <Row>
            <Button
              label="Enter the label"
              variant="secondary"
              size="small"
              style={styles.button}
              onPress={openLabelForm}
            />
            <Button
              label="Retry"
              variant="secondary"
              size="small"
              style={styles.button}
              onPress={() => void retry()}
            />
          </Row>
        </Card>
      )}
      <ScannerPanel statusText={isLookingUp ? 'Looking it up…' : 'Line up the barcode'} onScan={handleScan} />
      <BarcodeField isLoading={isLookingUp} onSubmit={setBarcode} />
      <ChoiceSheet choice={choice} submitLabel="Add" onSubmit={addChoice} onClose={dismissChoice} />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
