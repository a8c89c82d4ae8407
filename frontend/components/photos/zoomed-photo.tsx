import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Picture } from '@/components/ui/picture';

const SCALE = 3;

/** A photo several screens large, which opens on its middle and scrolls both ways. */
export function ZoomedPhoto({ url, label }: { url: string; label: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const down = useRef<ComponentRef<typeof ScrollView>>(null);
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const side = SCALE * Math.min(width, height);
  return (
    <ScrollView
      ref={down}
      tabIndex={0}
      onContentSizeChange={() =>
        down.current?.scrollTo({ y: (side - height) / 2, animated: false })
      }
    >
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        onContentSizeChange={() =>
          across.current?.scrollTo({ x: (side - width) / 2, animated: false })
        }
      >
        <View style={{ width: side, height: side }}>
          <Picture url={url} fit="contain" label={label} className="flex-1 bg-transparent" />
        </View>
      </ScrollView>
    </ScrollView>
  );
}
