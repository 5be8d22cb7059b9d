import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, EmptyView, LoadingView, panelStyle } from '@/components/ui';
import { useAdapters } from '@/device';
import { sizes } from '@/theme';

import { ManualLabelEntry } from './ManualLabelEntry';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

/** The camera reports a label many times a second; the same one counts again after this long. */
const REPEAT_INTERVAL_MS = 2_000;

/** Keeps a neighbouring label that is also in view from counting. */
const SCAN_INTERVAL_MS = 600;

interface LabelScannerProps {
  /** The camera stops while this is false. */
  isActive: boolean;
  submitLabel: string;
  /** Called once per scanned or typed label. Returns whether the label was accepted. */
  onLabel: (labelCode: string) => boolean;
}

/** The camera and the manual ID field. It fills its parent. */
export function LabelScanner({ isActive, submitLabel, onLabel }: LabelScannerProps) {
  const { haptics } = useAdapters();
  const { width, height } = useWindowDimensions();
  const [usesEnterKey, setUsesEnterKey] = useState(false);
  const lastScanRef = useRef({ code: '', reportedAt: 0, repeatTimerStart: 0 });

  // The last label is often still in view when the camera starts again.
  useEffect(() => {
    if (isActive) lastScanRef.current.repeatTimerStart = Date.now();
  }, [isActive]);

  function reportLabel(labelCode: string): boolean {
    const isAccepted = onLabel(labelCode);
    haptics.playFeedback(isAccepted ? 'success' : 'warning');
    return isAccepted;
  }

  function handleScan(code: string) {
    const now = Date.now();
    const lastScan = lastScanRef.current;
    if (code === lastScan.code && now - lastScan.repeatTimerStart < REPEAT_INTERVAL_MS) return;
    if (now - lastScan.reportedAt < SCAN_INTERVAL_MS || code.trim() === '') return;
    lastScanRef.current = { code, reportedAt: now, repeatTimerStart: now };
    setUsesEnterKey(false);
    reportLabel(code.trim());
  }

  function handleTypedLabel(labelCode: string, isFromEnterKey: boolean): boolean {
    setUsesEnterKey(isFromEnterKey);
    return reportLabel(labelCode);
  }

  const isLandscape = width > height;
  return (
    <Column fill gap="md" style={isLandscape && { flexDirection: 'row' }}>
      <Column fill>
        <Column fill style={isLandscape && panelStyle}>
          <CameraArea isActive={isActive} onScan={handleScan} />
        </Column>
      </Column>
      <Column style={isLandscape && { flex: 1, maxWidth: sizes.detailPane }}>
        {/* Remounting returns the focus to the field, ready for a Bluetooth scanner's next code. */}
        <ManualLabelEntry
          key={String(isActive)}
          submitLabel={submitLabel}
          autoFocus={isActive && usesEnterKey}
          onSubmit={handleTypedLabel}
        />
      </Column>
    </Column>
  );
}

function CameraArea({ isActive, onScan }: { isActive: boolean; onScan: (code: string) => void }) {
  const { scanner } = useAdapters();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (permission === undefined) return <LoadingView label="Starting the camera…" />;
  if (permission !== 'granted') {
    const action =
      permission === 'blocked'
        ? { label: 'Open settings', onPress: () => void scanner.openSettings() }
        : { label: 'Allow camera', onPress: requestPermission };
    return (
      <EmptyView
        icon="videocam-off-outline"
        title="Camera access is off"
        message="Allow the camera to scan labels, or type the ID printed on the tank."
        secondaryAction={action}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <EmptyView
        icon="videocam-off-outline"
        tone="warning"
        title="The camera did not start"
        message="Try again, or type the ID printed on the tank."
        secondaryAction={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
      />
    );
  }
  return (
    <Viewfinder isActive={isActive} onScan={onScan} onError={() => setHasCameraFailed(true)} />
  );
}
