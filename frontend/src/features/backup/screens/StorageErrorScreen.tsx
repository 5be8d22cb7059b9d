import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column, FailureView } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks';
import { selectSession, startApp } from '@/store';
import { sizes, spacing } from '@/theme';

import { RestoreOffer } from '../components/RestoreOffer';

export function StorageErrorScreen() {
  const dispatch = useAppDispatch();
  const { hasSoloLab } = useAppSelector(selectSession);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column>
          <FailureView
            title="Could not open your records"
            message="The device’s storage could not be read. Nothing has been changed or deleted."
            onRetry={() => void dispatch(startApp())}
          />
          {hasSoloLab && <RestoreOffer />}
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.dialog },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
