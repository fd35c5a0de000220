import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeBarcodeScanner } from '../../../../dev/fakeBarcodeScanner';
import { createOwnFood } from '../../../../test/factories/ownFoods';
import { createNetworkError, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';

import { ScanBarcodeScreen } from './ScanBarcodeScreen';

const PRODUCT = {
  id: '2000000000015',
  source: 'product',
  name: 'Oat bar',
  brand: null,
  portions: [],
  serving: { quantity: 1, unit: 'serving', grams: 40, proteinG: 8, carbsG: 24, fatG: 4, fiberG: 2 },
};

const mockProduct = (response) => mockApi('get', '/products/:barcode', response);

async function renderScreen({ ownFoods = [], barcodeScanner = createFakeBarcodeScanner() } = {}) {
  mockApi('get', '/members/:memberId/own-foods', ownFoods);
  const rendered = await renderWithProviders(<ScanBarcodeScreen />, { services: { barcodeScanner } });
  return {
    ...rendered,
    pressButton: async (name) => rendered.user.press(await screen.findByRole('button', { name })),
  };
}

describe('lookup', () => {
  test('credits Open Food Facts for a product', async () => {
    mockProduct({ product: PRODUCT });
    const { pressButton } = await renderScreen();

    await pressButton('Scan a product');

    expect(await screen.findByText(/Open Food Facts/)).toBeOnTheScreen();
  });

  test('prefers an own food that has another form of the code', async () => {
    const requests = mockProduct({ product: PRODUCT });
    const { pressButton } = await renderScreen({
      ownFoods: [createOwnFood({ barcode: '012345678905' })],
    });

    fireEvent.changeText(screen.getByLabelText('Or type the digits'), '0 012345 678905');
    await pressButton('Look up');

    expect(await screen.findByText('Boiled egg')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('opens the label form for an unknown code', async () => {
    mockProduct({ product: null });
    const { pressButton, onNavigate } = await renderScreen();

    await pressButton('Scan an unknown code');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('OwnFood', { barcode: '0012345678905' }));
  });

  test('offers the label form when offline', async () => {
    mockProduct(createNetworkError());
    const { pressButton } = await renderScreen();

    await pressButton('Scan a product');

    expect(await screen.findByRole('button', { name: 'Enter the label' })).toBeOnTheScreen();
  });

  test('rejects typed digits with a wrong check digit', async () => {
    const { pressButton } = await renderScreen();

    fireEvent.changeText(screen.getByLabelText('Or type the digits'), '012345678906');
    await pressButton('Look up');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Check the digits/);
  });
});

describe('camera', () => {
  test('opens once the permission is granted', async () => {
    const { pressButton } = await renderScreen({ barcodeScanner: createFakeBarcodeScanner('askable') });

    await pressButton('Turn on camera');

    expect(await screen.findByText('Line up the barcode')).toBeOnTheScreen();
  });

  test('opens the settings when the permission is blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { pressButton } = await renderScreen({ barcodeScanner: createFakeBarcodeScanner('blocked') });

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('explains a camera that fails', async () => {
    const getPermission = () => Promise.reject(new Error('no camera'));

    await renderScreen({ barcodeScanner: { ...createFakeBarcodeScanner(), getPermission } });

    expect(await screen.findByText("We couldn't open the camera")).toBeOnTheScreen();
  });
});
