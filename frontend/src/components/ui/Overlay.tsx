import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayIdsContext = createContext<string[]>([]);
const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => undefined);

/** Renders overlays above `children`, and hides all but the top layer from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>
        <Portal.Host>
          <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.layer}>
            {children}
          </View>
        </Portal.Host>
      </OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

/** A screen's root view. It ends above the keyboard, unless an overlay opened the keyboard. */
export function KeyboardAvoidingScreen(props: Pick<ViewProps, 'style' | 'children'>) {
  const overlayIds = useContext(OverlayIdsContext);
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={overlayIds.length === 0} />;
}

/** A full-window layer that ends above the keyboard. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const overlayIds = useContext(OverlayIdsContext);
  const setOverlayIds = useContext(SetOverlayIdsContext);
  // A portal renders outside the screen, so the screen's navigation is passed through.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  const isCovered = overlayIds.includes(id) && overlayIds.at(-1) !== id;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
