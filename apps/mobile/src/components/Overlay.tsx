import { durations } from '@yearpost/theme';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const EXIT_DURATION_MS = durations.normal;

/** `isOpen` is false during the exit animation. */
type RenderContent = (isOpen: boolean) => ReactNode;

interface Layer {
  id: string;
  isOpen: boolean;
  renderContent: RenderContent;
}

const SetLayersContext = createContext<Dispatch<SetStateAction<Layer[]>> | undefined>(undefined);

/**
 * Renders its content in `OverlayHost`, above every overlay that mounted earlier. Unlike Paper's
 * `Portal`, it keeps the last content for `EXIT_DURATION_MS` after it unmounts.
 */
export function Overlay({ children: renderContent }: { children: RenderContent }): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) throw new Error('Overlay must be rendered inside OverlayHost');

  useLayoutEffect(() => {
    const layer = { id, isOpen: true, renderContent };
    setLayers((layers) =>
      layers.some((other) => other.id === id)
        ? layers.map((other) => (other.id === id ? layer : other))
        : [...layers, layer],
    );
  }, [id, renderContent, setLayers]);

  useLayoutEffect(
    () => () =>
      setLayers((layers) =>
        layers.map((layer) => (layer.id === id ? { ...layer, isOpen: false } : layer)),
      ),
    [id, setLayers],
  );

  return null;
}

export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const removeLayer = useCallback(
    (id: string) => setLayers((current) => current.filter((layer) => layer.id !== id)),
    [],
  );
  // Android has no `aria-modal`, so TalkBack would reach the screen behind an overlay.
  const isScreenHidden = Platform.OS === 'android' && layers.some((layer) => layer.isOpen);
  return (
    <SetLayersContext.Provider value={setLayers}>
      <View
        collapsable={false}
        importantForAccessibility={isScreenHidden ? 'no-hide-descendants' : 'auto'}
        style={styles.screen}
      >
        {children}
      </View>
      {layers.map((layer) => (
        <LayerView key={layer.id} {...layer} onExited={removeLayer} />
      ))}
    </SetLayersContext.Provider>
  );
}

interface LayerViewProps extends Layer {
  onExited: (id: string) => void;
}

function LayerView({ id, isOpen, renderContent, onExited }: LayerViewProps): ReactElement | null {
  const reduceMotion = useReducedMotion();

  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => onExited(id), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen, onExited]);

  if (!isOpen && reduceMotion) return null;
  return (
    <View
      collapsable={false}
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      {renderContent(isOpen)}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
