import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cn } from '@/lib/cn';
import { serverUrl } from '@/services/server-address';

interface PictureProps {
  /** A path on our server, or a local file. */
  url: string;
  /** Empty when the picture only decorates. */
  label?: string;
  fit?: ImageContentFit;
  /** Gives it its size and corners. */
  className?: string;
}

export function Picture({ url, label = '', fit = 'cover', className }: PictureProps): ReactNode {
  return (
    <View className={cn('overflow-hidden bg-subtle', className)}>
      <Image
        source={{ uri: serverUrl(url) }}
        accessibilityLabel={label}
        accessible={label !== ''}
        contentFit={fit}
        recyclingKey={url}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
