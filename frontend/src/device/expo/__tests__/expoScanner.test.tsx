import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { expoScanner } from '../expoScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

describe.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'denied' },
  { granted: false, canAskAgain: false, expected: 'blocked' },
])('with granted $granted and canAskAgain $canAskAgain', ({ expected, ...response }) => {
  it(`reads the permission as ${expected}`, async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValueOnce(response);

    expect(await expoScanner.getPermission()).toBe(expected);
  });

  it(`resolves a request to ${expected}`, async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce(response);

    expect(await expoScanner.requestPermission()).toBe(expected);
  });
});

describe('CameraView', () => {
  const { CameraView } = expoScanner;

  it('reads QR and Code128 labels', () => {
    render(<CameraView />);

    expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr', 'code128'] });
  });

  it('reports the text of a label', () => {
    const onScan = jest.fn();
    render(<CameraView onScan={onScan} />);

    fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'T-0001' });

    expect(onScan).toHaveBeenCalledWith('T-0001');
  });

  it('turns the torch on', () => {
    render(<CameraView isTorchOn />);

    expect(screen.root).toHaveProp('enableTorch', true);
  });

  it('reports a camera that cannot start', () => {
    const onError = jest.fn();
    render(<CameraView onError={onError} />);

    fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
